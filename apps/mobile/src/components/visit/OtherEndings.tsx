import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, confirm, Stack, toast } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import { useAppNavigation } from "@/navigation/routes";
import { MissedButton } from "./MissedButton";

/** Missed and discarded. Neither can hold samples, and that is said before anything is asked. */
export function OtherEndings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { visit } = useDevice();
  const hasNoSamples = (): boolean => {
    const none = !visit.state.getState().draft?.deliveries.length;
    if (!none) toast(t("visit.discard.removeSamples"), "warning");
    return none;
  };
  const discard = useCommand(async () => {
    const question = { title: t("visit.discard.question"), message: t("visit.discard.warning"), destructive: true };
    if (!hasNoSamples() || !(await confirm({ ...question, confirmLabel: t("sync.discard") }))) return;
    await visit.discard();
    navigation.popToTop();
  });
  return (
    <Stack gap="sm">
      <MissedButton allowed={hasNoSamples} record={(reason) => visit.miss(reason)} />
      <Button variant="plain" tone="danger" icon={Trash} label={t("visit.discard.action")} onPress={discard.run} />
    </Stack>
  );
}
