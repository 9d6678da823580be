import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/components/ui";
import { useNow } from "@/hooks/time";

const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** A running "2:07" or "1:02:07". It is the only part of a screen that renders each second. */
export function Elapsed({ since, style, ...text }: { since: string } & ComponentProps<typeof Text>): ReactNode {
  const total = Math.max(0, Math.floor((useNow(1000) - Date.parse(since)) / 1000));
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  return (
    <Text {...text} style={[styles.figures, style]}>
      {`${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(total % 60)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ["tabular-nums"], flexShrink: 0 } });
