import type { ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";
import { Card, Inline, Section, Stack, Text } from "@/components/ui";
import { type Tone, useTheme } from "@/theme";
import { ShowMore } from "./ShowMore";

export interface Bar {
  key: string;
  label: string;
  value: number;
  /** The value in words, at the right of the label. */
  figure: string;
  /** Drawn as a mark, which the bar may pass. */
  target?: number;
}

interface BarChartProps {
  title: string;
  note?: string;
  bars: Bar[];
  /** The value of a full bar, unless the largest should be. */
  full?: number;
  tone?: Tone;
  empty: string;
}

const HEIGHT = 16;
const TRACK = { y: 3, height: 10, rx: 5 };
// Leaves room at the right for a mark at the very end.
const WIDTH_PERCENT = 99;

/** Horizontal bars on one scale, the longest first. Each bar's figure is text, so screen readers need no picture. */
export function BarChart({ title, note, bars, full, tone = "primary", empty }: BarChartProps): ReactNode {
  const { colors, tones } = useTheme();
  const scale = full ?? bars.reduce((most, bar) => Math.max(most, bar.value, bar.target ?? 0), 1);
  const along = (value: number): string => `${(Math.max(0, value) / scale) * WIDTH_PERCENT}%`;
  return (
    <Section title={title} note={note}>
      <Card role="group" aria-label={title}>
        {bars.length === 0 && <Text muted>{empty}</Text>}
        <ShowMore items={[...bars].sort((a, b) => b.value - a.value)}>
          {({ key, label, value, figure, target }) => (
            <Stack key={key} gap="xs" accessible>
              <Inline spread>
                <Text>{label}</Text>
                <Text variant="label">{figure}</Text>
              </Inline>
              <Svg aria-hidden width="100%" height={HEIGHT}>
                <Rect {...TRACK} width={along(scale)} fill={colors.well} />
                <Rect {...TRACK} width={along(value)} fill={tones[target && value >= target ? "success" : tone].ink} />
                {!!target && <Rect x={along(target)} width={2} height={HEIGHT} rx={1} fill={colors.text} />}
              </Svg>
            </Stack>
          )}
        </ShowMore>
      </Card>
    </Section>
  );
}
