/** In rem, to follow the browser's font size. react-native-web takes CSS lengths where the types say number. */
export const textLength = (points: number): number => `${points / 16}rem` as unknown as number;

export const useTextLength = textLength;
