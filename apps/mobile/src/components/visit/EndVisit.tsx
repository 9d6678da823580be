import type { VisitShelf } from "@fieldvisit/device";
import { isLeftOpen, LEFT_OPEN_MS } from "@fieldvisit/shared";
import { millisecondsInHour } from "date-fns/constants";
import Check from "lucide-react-native/icons/check";
import Signature from "lucide-react-native/icons/signature";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button, Notice, Section, Sheet } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import { useDraft, useIsLeftOpen, useOpenVisit } from "@/hooks/openVisit";
import { useShowSummary } from "@/hooks/summary";
import { useAppNavigation } from "@/navigation/routes";
import { EndTimeField } from "./EndTimeField";
import { OutcomeChoice } from "./OutcomeChoice";
import { useLacksSignature } from "./SignatureRow";

type Asking = "signature" | "outcome" | "endTime" | "outcomeAndEndTime";

/** The visit's footer. End closes it at once if nothing is missing, and otherwise asks for just that. */
export function EndVisit({ shelf }: { shelf: VisitShelf }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSummary = useShowSummary();
  const { visit } = useDevice();
  const startedAt = useDraft((draft) => draft.startedAt);
  const hasOutcome = useDraft((draft) => draft.outcome !== null);
  const saveFailed = useOpenVisit((state) => state.saveFailed);
  const unsigned = useLacksSignature(shelf);
  const leftOpen = useIsLeftOpen(startedAt);
  const [asking, setAsking] = useState<Asking | null>(null);
  const [endedAt, setEndedAt] = useState<Date | null>(null);

  const close = (): void => {
    setAsking(null);
    setEndedAt(null);
  };
  const complete = useCommand(async () => {
    await showSummary(await visit.complete(endedAt ?? undefined));
    close();
  });
  const end = (): void => {
    Keyboard.dismiss();
    if (unsigned) setAsking("signature");
    else if (isLeftOpen(startedAt, new Date().toISOString())) setAsking(hasOutcome ? "endTime" : "outcomeAndEndTime");
    else if (!hasOutcome) setAsking("outcome");
    else complete.run();
  };
  const sign = (): void => {
    close();
    navigation.navigate("Signature");
  };
  const closeLabel = t("visit.leftOpen.close");

  return (
    <>
      {saveFailed && (
        <Notice
          tone="danger"
          title={t("visit.saveFailed")}
          message={t("visit.saveFailedDetail")}
          action={{ label: t("common.retry"), onPress: () => void visit.save() }}
        />
      )}
      {leftOpen && !saveFailed && (
        <Notice tone="warning" message={t("visit.leftOpen.prompt", { hours: LEFT_OPEN_MS / millisecondsInHour })} />
      )}
      <Button large icon={Check} label={leftOpen ? closeLabel : t("visit.end")} busy={complete.busy} onPress={end} />

      <Sheet open={asking === "outcome"} title={t("visit.howDidItGo")} onClose={close}>
        <OutcomeChoice onChosen={complete.run} />
      </Sheet>
      <Sheet
        open={asking === "signature"}
        title={t("visit.signature.row")}
        onClose={close}
        footer={<Button large icon={Signature} label={t("visit.signature.get")} onPress={sign} />}
      >
        <Notice tone="warning" message={t("visit.signature.needed")} />
      </Sheet>
      <Sheet
        open={asking === "endTime" || asking === "outcomeAndEndTime"}
        title={closeLabel}
        onClose={close}
        footer={
          <Button
            large
            label={t("visit.end")}
            disabled={!endedAt || !hasOutcome}
            busy={complete.busy}
            onPress={complete.run}
          />
        }
      >
        <EndTimeField onChange={setEndedAt} />
        {asking === "outcomeAndEndTime" && (
          <Section title={t("visit.howDidItGo")}>
            <OutcomeChoice />
          </Section>
        )}
      </Sheet>
    </>
  );
}
