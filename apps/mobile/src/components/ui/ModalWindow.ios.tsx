import { type ReactNode, useLayoutEffect } from "react";
import { Keyboard, type ModalProps, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/**
 * A layer over the window, and not a `Modal`: iOS leaves a modal on screen, frozen, if it is closed together with one
 * that it presented, as a sheet is when its dialog is confirmed.
 */
export function ModalWindow({ children, "aria-label": label }: ModalProps): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {/* A touch that nothing inside takes must not reach the control that rendered this. */}
      <View aria-label={label} onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
