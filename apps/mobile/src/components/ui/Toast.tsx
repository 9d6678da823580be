import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { describeError } from "@/i18n";
import { makeStyles, radius, space, type Tone } from "@/theme";
import { Notice } from "./Notice";

const useToast = create<{ shown?: { message: string; tone: Tone } }>(() => ({}));

/** Shows a passing message at the top, from anywhere. What the user must act on belongs in a `Notice`. */
export function toast(message: string, tone: Tone = "success"): void {
  useToast.setState({ shown: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows what was thrown as a danger toast: `save().catch(toastError)`. */
export function toastError(error: unknown): void {
  toast(describeError(error), "danger");
}

/** Draws the latest toast. Taps pass through it. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { shown } = useToast();

  useEffect(() => {
    if (!shown) return;
    const readingMs = (shown.tone === "danger" ? 5000 : 2500) + 40 * shown.message.length;
    const timer = setTimeout(() => useToast.setState({ shown: undefined }), readingMs);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View aria-live="polite" style={[styles.layer, { top: top + space.sm }]}>
      {shown && (
        <View style={styles.toast}>
          <Notice {...shown} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  layer: { position: "absolute", left: space.lg, right: space.lg, alignItems: "center", pointerEvents: "none" },
  toast: { width: "100%", maxWidth: 440, borderRadius: radius.field, boxShadow: shadows.raised, pointerEvents: "none" },
}));
