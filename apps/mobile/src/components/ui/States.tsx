import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeError } from "@/i18n";
import { makeStyles, radius, space, type Tone } from "@/theme";
import { Button, type Action } from "./Button";
import { Card } from "./Card";
import { IconTile } from "./IconTile";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

/** An icon in a tinted circle, a line, and what to do next. */
export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.empty}>
      <IconTile icon={icon} tone={tone} round />
      <Stack gap="xs" style={styles.words}>
        <Text variant="subtitle" centered>
          {title}
        </Text>
        {!!message && (
          <Text muted centered>
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} variant="soft" />}
    </Stack>
  );
}

/** Says what failed, and offers to try again. */
export function ErrorState({
  error,
  title,
  onRetry,
}: {
  error: unknown;
  title?: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={title ?? t("kit.loadFailed")}
        message={describeError(error)}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </View>
  );
}

/** Grey rows that stand in for what is loading. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm" accessible role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rows + 1) }]}>
          <View style={styles.tile} />
          <Stack gap="sm" style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  empty: { alignItems: "center", paddingVertical: space.xxxl, paddingHorizontal: space.lg },
  words: { width: "100%", maxWidth: 340 },
  row: { flexDirection: "row", alignItems: "center", padding: space.md },
  tile: { width: 44, height: 44, borderRadius: radius.tile, backgroundColor: colors.well },
  lines: { flex: 1 },
  line: { width: "64%", height: 12, borderRadius: radius.pill, backgroundColor: colors.well },
  short: { width: "40%", height: 10 },
}));
