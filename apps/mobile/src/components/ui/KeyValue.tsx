import type { ReactNode } from "react";
import type { Tone } from "@/theme";
import { Inline } from "./Stack";
import { Text } from "./Text";

/** A muted label with its value at the right, or below when long. Best in a `<Card divided>`. */
export function KeyValue({ label, value, tone }: { label: string; value: string; tone?: Tone }): ReactNode {
  return (
    <Inline spread gap="xs" accessible>
      <Text muted>{label}</Text>
      <Text variant="label" tone={tone} selectable>
        {value}
      </Text>
    </Inline>
  );
}
