import type { View } from "react-native";

/** A `ref` for a view that is drawn on. A phone's gesture handler already keeps its strokes from the system. */
export const keepStrokes: ((view: View | null) => void) | undefined = undefined;
