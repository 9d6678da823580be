import type { TextInputProps } from "react-native";

/** Enter sends, and Shift+Enter begins a new line. The field starts one line high, and grows with its text. */
export const composerProps = (send: () => void): TextInputProps => ({
  numberOfLines: 1,
  style: { fieldSizing: "content" } as object,
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  },
});
