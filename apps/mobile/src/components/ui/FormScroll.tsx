import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from "react-native";
import { space } from "@/theme";

/** A scroll view that brings the focused field back into view once the keyboard has shortened it. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const viewport = scroll.current?.getNativeScrollRef();
      const field = TextInput.State.currentlyFocusedInput();
      if (!viewport || !field) return;
      // Measures in the content's coordinates, and does not answer for a field of another screen.
      field.measureLayout(viewport, (_x, top, _width, height) =>
        viewport.measure((_left, _top, _viewportWidth, visible) => {
          const y = Math.min(top, top + height + space.xxxl - visible);
          if (y > offset.current) scroll.current?.scrollTo({ y });
        }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      // Lets a keyboard scroll a page that has no control of its own.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
