import type { KeyboardEvent, PointerEvent, ReactNode, SyntheticEvent, TouchEvent } from "react";
import { View } from "react-native";
import type { PressAreaProps } from "./PressArea";

const MARK = { pressable: true };
const HELD = "data-held";

const hold = (event: PointerEvent): void => void event.currentTarget.toggleAttribute(HELD, event.button === 0);
/** The browser cancels a pointer once it scrolls with it. */
const letGo = (event: SyntheticEvent): void => event.currentTarget.removeAttribute(HELD);
const liftMouse = (event: PointerEvent): void => void (event.pointerType === "mouse" && letGo(event));

/**
 * Pressable renders again for each hover, focus, press and release, and answers a finger only after the browser has
 * replayed it as a mouse. Here the page's style sheet draws the held state, and a finger presses as it lifts.
 */
export function PressArea({ onPress, disabled, ...rest }: PressAreaProps): ReactNode {
  const press = (event: SyntheticEvent): void => {
    event.stopPropagation();
    letGo(event);
    if (disabled) return;
    // A caret that a field left behind makes the browser search the page for its place after every layout.
    getSelection()?.removeAllRanges();
    onPress();
  };
  const liftFinger = (event: TouchEvent<HTMLElement>): void => {
    // A touch that stops a fling cannot be cancelled, and is no tap.
    if (disabled || !event.cancelable || !event.currentTarget.hasAttribute(HELD)) return letGo(event);
    event.preventDefault();
    event.currentTarget.focus({ preventScroll: true });
    press(event);
  };
  // A button is a real one, which the browser presses by itself. Checkboxes, radios, switches and tabs are not.
  const pressByKey = (event: KeyboardEvent): void => {
    if (rest.role === "button" || (event.key !== " " && event.key !== "Enter")) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  const browserProps: object = {
    dataSet: MARK,
    onPointerDown: hold,
    onPointerCancel: letGo,
    onPointerLeave: liftMouse,
    onTouchEnd: liftFinger,
    onClick: press,
    onKeyDown: pressByKey,
  };
  return <View tabIndex={disabled ? -1 : 0} aria-disabled={disabled} {...rest} {...browserProps} />;
}
