import type { ReactNode } from "react";
import { Modal, type ModalProps } from "react-native";

/** A see-through modal over the whole window, system bars included. It traps focus, and Escape or back asks it to close. */
export function ModalWindow(props: ModalProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      {...props}
    />
  );
}
