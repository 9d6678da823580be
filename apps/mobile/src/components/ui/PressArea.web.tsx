import type { KeyboardEvent, ReactNode, SyntheticEvent } from "react";
import { View } from "react-native";
import type { PressAreaProps } from "./PressArea";

const MARK = { pressable: true };

/**
 * Pressable renders again for each hover, focus, press and release, all ahead of the tap's own work. Here the page's
 * style sheet draws the pressed state.
 */
export function PressArea({ onPress, disabled, ...rest }: PressAreaProps): ReactNode {
  const press = (event: SyntheticEvent): void => {
    event.stopPropagation();
    if (disabled) return;
    // A caret that a field left behind makes the browser search the page for its place after every layout.
    getSelection()?.removeAllRanges();
    onPress();
  };
  // A button is a real one, which the browser presses by itself. Checkboxes, radios, switches and tabs are not.
  const pressByKey = (event: KeyboardEvent): void => {
    if (rest.role === "button" || (event.key !== " " && event.key !== "Enter")) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  const browserProps: object = { dataSet: MARK, onClick: press, onKeyDown: pressByKey };
  return <View tabIndex={disabled ? -1 : 0} aria-disabled={disabled} {...rest} {...browserProps} />;
}
