import { field } from "@fieldvisit/shared";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, Sheet, TextField } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useShowSummary } from "@/hooks/summary";

const REASONS = ["away", "closed", "declined", "wait", "moved", "travel"] as const;

interface MissedButtonProps {
  /** Records the miss, and gives the visit's id. */
  record: (reason: string) => Promise<string>;
  /** Whether the sheet may open. It says why not by itself. */
  allowed?: () => boolean;
}

/** Asks why, with common reasons and free text. What was typed is still there if the sheet is closed and opened again. */
export function MissedButton({ record, allowed = () => true }: MissedButtonProps): ReactNode {
  const { t } = useTranslation();
  const showSummary = useShowSummary();
  const [open, setOpen] = useState(false);
  const [chosen, setChosen] = useState("");
  const [details, setDetails] = useState("");
  const save = useCommand(
    async () => {
      const reason = field.reason.safeParse([chosen, details.trim()].filter(Boolean).join(": "));
      if (!reason.success) throw new Error(reason.error.issues[0]?.message);
      await showSummary(await record(reason.data));
      setOpen(false);
    },
    { toastErrors: false },
  );
  const label = t("visit.missed.action");
  const options = REASONS.map((reason) => t(`visit.missed.reasons.${reason}`)).map((text) => ({
    value: text,
    label: text,
  }));
  return (
    <>
      <Button variant="soft" icon={CalendarX} label={label} onPress={() => setOpen(allowed())} />
      <Sheet
        open={open}
        title={t("visit.missed.title")}
        onClose={() => setOpen(false)}
        footer={<Button large label={t("common.save")} busy={save.busy} onPress={save.run} />}
      >
        <Chips<string>
          label={t("visit.missed.title")}
          options={options}
          value={chosen}
          onChange={(reason) => setChosen(reason === chosen ? "" : reason)}
        />
        <TextField
          multiline
          label={t("visit.missed.details")}
          value={details}
          onChange={setDetails}
          error={save.error}
        />
      </Sheet>
    </>
  );
}
