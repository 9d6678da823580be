import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { type AppNavigation, useAppNavigation } from "./routes";

/** True for the focused screen, and for the one that a swipe back uncovers before it gets the focus. */
export function useInView(): boolean {
  const navigation = useAppNavigation();
  const [uncovering, setUncovering] = useState(false);
  useEffect(() => {
    const stack = navigation.getParent<AppNavigation | undefined>() ?? navigation;
    const stops = [
      stack.addListener("transitionStart", ({ data }) => setUncovering(!data.closing && !stack.isFocused())),
      stack.addListener("transitionEnd", () => setUncovering(false)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return useIsFocused() || uncovering;
}
