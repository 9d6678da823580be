import { withOutcome } from "@fieldvisit/device";
import type { Outcome } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Inline, Text, Touchable } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { attempt, useDraft } from "@/hooks/openVisit";
import { makeStyles, radius, space, useTextLength, useTheme } from "@/theme";
import { outcomeLook, outcomeOptions } from "./presentation";

function Tile({ outcome, onPress }: { outcome: Outcome; onPress: () => void }): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const minWidth = useTextLength(136);
  const checked = useDraft((draft) => draft.outcome === outcome);
  const { label, tone, icon: Icon } = outcomeLook(outcome);
  const { ink, onInk } = tones[tone];
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.tile, { minWidth }, checked && { backgroundColor: ink, borderColor: ink }]}
    >
      <Icon size={20} strokeWidth={2.25} color={checked ? onInk : ink} />
      <Text variant="label" style={{ color: checked ? onInk : colors.text }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The four outcomes, each large enough to hit without looking. */
export function OutcomeChoice({ onChosen }: { onChosen?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { visit } = useDevice();
  const choose = (outcome: Outcome): void =>
    attempt(() => {
      visit.edit((draft) => withOutcome(draft, outcome));
      onChosen?.();
    });
  return (
    <Inline role="radiogroup" aria-label={t("visit.outcome")}>
      {outcomeOptions().map(({ value }) => (
        <Tile key={value} outcome={value} onPress={() => choose(value)} />
      ))}
    </Inline>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
