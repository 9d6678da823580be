import type { TextInputProps } from "react-native";

/** On a phone's keyboard, Return begins a new line. */
export const composerProps = (_send: () => void): TextInputProps => ({});
