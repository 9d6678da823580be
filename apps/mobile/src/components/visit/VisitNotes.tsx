import { MAX_TEXT_LENGTH } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Section, Stack, TextField } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useDraft } from "@/hooks/openVisit";

function DraftField({ name, hint }: { name: "note" | "nextStep"; hint?: string }): ReactNode {
  const { t } = useTranslation();
  const { visit } = useDevice();
  return (
    <TextField
      label={t(`visit.${name}`)}
      hint={hint}
      multiline={name === "note"}
      maxLength={MAX_TEXT_LENGTH}
      value={useDraft((draft) => draft[name])}
      onChange={(text) => visit.edit((draft) => ({ ...draft, [name]: text }))}
    />
  );
}

/** Saved with each keystroke. */
export function VisitNotes(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("visit.notes")}>
      <Stack>
        <DraftField name="note" />
        <DraftField name="nextStep" hint={t("visit.nextStepHint")} />
      </Stack>
    </Section>
  );
}
