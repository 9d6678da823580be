import type { KeyboardEvent, PointerEvent, ReactNode, SyntheticEvent, TouchEvent } from "react";
import { View } from "react-native";
import type { PressAreaProps } from "./PressArea";

const MARK = { pressable: true };
const HELD = "data-held";
const TAP_SLOP = 10;
const SCROLL_REST_MS = 100;

let scrolledAt = -Infinity;
addEventListener("scroll", (event) => (scrolledAt = event.timeStamp), { capture: true, passive: true });

let landing = { x: 0, y: 0, onStillPage: false };

function hold({ currentTarget, isPrimary, button, clientX, clientY, timeStamp }: PointerEvent): void {
  landing = { x: clientX, y: clientY, onStillPage: timeStamp - scrolledAt > SCROLL_REST_MS };
  currentTarget.toggleAttribute(HELD, isPrimary && button === 0);
}

const letGo = (event: SyntheticEvent): void => event.currentTarget.removeAttribute(HELD);
// A finger leaves just before its touch ends, which still needs to know that it was held.
const leave = (event: PointerEvent): void => void (event.pointerType !== "touch" && letGo(event));

/** One finger, lifted where it landed. The browser judges anything else, such as a touch that stops a fling. */
function isPlainTap({ currentTarget, cancelable, touches, changedTouches }: TouchEvent): boolean {
  const finger = changedTouches[0];
  if (!finger || touches.length > 0 || !cancelable || !currentTarget.hasAttribute(HELD)) return false;
  return landing.onStillPage && Math.hypot(finger.clientX - landing.x, finger.clientY - landing.y) < TAP_SLOP;
}

/**
 * Pressable renders again for each hover, focus, press and release, and answers a finger only after the browser has
 * replayed it as a mouse. Here the page's style sheet draws the held state, and a finger presses as it lifts.
 */
export function PressArea({ onPress, disabled, ...rest }: PressAreaProps): ReactNode {
  const press = (): void => {
    if (disabled) return;
    // A caret that a field left behind makes the browser search the page for its place after every layout.
    getSelection()?.removeAllRanges();
    onPress();
  };
  const click = (event: SyntheticEvent): void => {
    event.stopPropagation();
    letGo(event);
    press();
  };
  const liftFinger = (event: TouchEvent): void => {
    const tapped = !event.defaultPrevented && isPlainTap(event);
    letGo(event);
    if (!tapped) return;
    // No click follows, and so nothing else would take the focus from a field.
    event.preventDefault();
    document.querySelector<HTMLElement>("input:focus, textarea:focus")?.blur();
    press();
  };
  // A button is a real one, which the browser presses by itself. Checkboxes, radios, switches and tabs are not.
  const pressByKey = (event: KeyboardEvent): void => {
    if (rest.role === "button" || (event.key !== " " && event.key !== "Enter")) return;
    event.preventDefault();
    if (!event.repeat) click(event);
  };
  const browserProps: object = {
    dataSet: MARK,
    onPointerDown: hold,
    onPointerCancel: letGo,
    onPointerLeave: leave,
    onTouchEnd: liftFinger,
    onClick: click,
    onKeyDown: pressByKey,
  };
  return <View tabIndex={disabled ? -1 : 0} aria-disabled={disabled} {...rest} {...browserProps} />;
}
