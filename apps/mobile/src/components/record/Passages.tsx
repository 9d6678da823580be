import type { ReactNode } from "react";
import { Card, Section, Stack, Text } from "@/components/ui";

/** A section of labelled texts. Those that are empty are left out, and so is the section if all are. */
export function Passages({
  title,
  texts,
}: {
  title: string;
  texts: [label: string, text: string | null][];
}): ReactNode {
  const written = texts.filter(([, text]) => text?.trim());
  if (written.length === 0) return null;
  return (
    <Section title={title}>
      <Card divided>
        {written.map(([label, text]) => (
          <Stack key={label} gap="xs">
            <Text variant="caption" muted>
              {label}
            </Text>
            <Text selectable>{text}</Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
