import type { VisitNames } from "@fieldvisit/device";
import { type Correction, type Delivery, field } from "@fieldvisit/shared";
import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Inline, Pill, type PillProps, Row, Stack, Text } from "@/components/ui";
import { DeliveryLine } from "@/components/visit/DeliveryLine";
import { outcomeLook } from "@/components/visit/presentation";
import { formatDateTime } from "@/i18n";

function Change({ change }: { change: Correction["changes"][number] }): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "visitDetail" });
  const inWords = (value: string): string => {
    const outcome = change.field === "outcome" ? field.outcome.safeParse(value).data : undefined;
    return outcome ? outcomeLook(outcome).label : value || t("blank");
  };
  return (
    <Stack gap="xs">
      <Text variant="label">{t(`fields.${change.field}`)}</Text>
      {change.from !== change.to && (
        <Text muted selectable>
          {t("was")}: {inWords(change.from)}
        </Text>
      )}
      <Text selectable>
        {t("now")}: {inWords(change.to)}
      </Text>
    </Stack>
  );
}

/** One correction, with what it replaced. */
export function CorrectionCard({ correction, lots }: { correction: Correction; lots: VisitNames["lots"] }): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "visitDetail" });
  const { at, reason, changes, voided, added } = correction;
  const lines = (pill: PillProps, deliveries: Delivery[]): ReactNode =>
    deliveries.length > 0 && (
      <Stack gap="sm">
        <Inline>
          <Pill {...pill} />
        </Inline>
        {deliveries.map(({ id, stockLotId, qty }) => (
          <DeliveryLine key={id} lot={lots[stockLotId]} qty={qty} />
        ))}
      </Stack>
    );
  return (
    <Card divided testID="correction">
      <Row
        bare
        icon={PencilLine}
        tone="warning"
        title={formatDateTime(at)}
        detail={reason ? t("reason", { reason }) : undefined}
      />
      {changes.map((change) => (
        <Change key={change.field} change={change} />
      ))}
      {lines({ label: t("voided"), tone: "danger" }, voided)}
      {lines({ label: t("added"), tone: "success" }, added)}
    </Card>
  );
}
