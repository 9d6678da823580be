import { type FailedOp, failedOps } from "@fieldvisit/device";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShowMore } from "@/components/charts/ShowMore";
import { Button, Card, confirm, Inline, Row, Section, Text } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { formatDateTime, translateSentence } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { correctionRouteOf } from "./correctionRoute";

function FailedOpCard({ op }: { op: FailedOp }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useDevice();
  const retry = useCommand(() => queue.retry(op.id));
  const discard = useCommand(async () => {
    const question = { title: t("sync.discardQuestion"), message: t("sync.discardWarning") };
    if (await confirm({ ...question, confirmLabel: t("sync.discard"), destructive: true })) await queue.discard(op.id);
  });
  const navigation = useAppNavigation();
  const destination = correctionRouteOf(op);
  const correct = (): void => {
    queue.amendOnNextSave(op);
    if (destination) navigation.navigate(destination);
  };
  const kind = t(`sync.entities.${op.entity}`);
  return (
    <Card>
      <Row
        bare
        icon={CloudAlert}
        tone="danger"
        title={op.op === "delete" ? t("sync.deletion", { kind }) : kind}
        detail={[op.subject, formatDateTime(op.createdAt)].filter(Boolean).join(" · ")}
      />
      <Text tone="danger">{translateSentence(op.error ?? "")}</Text>
      <Inline>
        {destination && <Button label={t("correction.refused.correct")} onPress={correct} />}
        <Button variant="soft" label={t("sync.retry")} busy={retry.busy} onPress={retry.run} />
        {op.discardable && <Button variant="plain" tone="danger" label={t("sync.discard")} onPress={discard.run} />}
      </Inline>
    </Card>
  );
}

export function FailedOps(): ReactNode {
  const { t } = useTranslation();
  const ops = useDeviceQuery(failedOps).data;
  if (!ops?.length) return null;
  return (
    <Section title={t("sync.failedTitle")}>
      <ShowMore items={ops}>{(op) => <FailedOpCard key={op.id} op={op} />}</ShowMore>
    </Section>
  );
}
