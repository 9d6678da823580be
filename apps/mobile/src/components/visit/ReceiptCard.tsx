import { namedLots } from "@fieldvisit/device";
import { type Delivery, type Receipt, unitsIn } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, KeyValue, Stack, Text } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { formatDateTime, formatDay, formatNumber } from "@/i18n";
import { DeliveryLine } from "./DeliveryLine";
import { SIGNATURE_ASPECT, SignatureInk } from "./SignatureInk";

interface ReceiptCardProps {
  physicianName: string;
  /** The visit's `localDate`. */
  day: string;
  /** A draft's lines, or `deliveriesAtClose(visit)`: a receipt stays as it was signed. */
  deliveries: readonly Delivery[];
  receipt?: Receipt | null;
}

function Signature({ signerName, signedAt, path }: Receipt): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <View
        accessible
        role="img"
        aria-label={t("visitRecord.receipt.signature", { name: signerName })}
        style={styles.box}
      >
        <SignatureInk path={path} />
      </View>
      <Text variant="detail" muted centered>
        {t("visitRecord.receipt.signed", { name: signerName, time: formatDateTime(signedAt) })}
      </Text>
    </Stack>
  );
}

/** What the physician signs for, and nothing else: it is safe to turn toward them. */
export function ReceiptCard({ physicianName, day, deliveries, receipt }: ReceiptCardProps): ReactNode {
  const { t } = useTranslation();
  const lots = useDeviceQuery(
    namedLots,
    deliveries.map((line) => line.stockLotId),
  ).data;
  return (
    <Card divided testID="receipt">
      <Stack gap="xs">
        <Text variant="overline" muted>
          {t("visitRecord.receipt.title")}
        </Text>
        <Text variant="title">{physicianName}</Text>
        <Text muted>{formatDay(day)}</Text>
      </Stack>
      {lots && deliveries.map((line) => <DeliveryLine key={line.id} lot={lots[line.stockLotId]} qty={line.qty} />)}
      {deliveries.length > 1 && (
        <KeyValue label={t("visitRecord.receipt.total")} value={formatNumber(unitsIn(deliveries))} />
      )}
      {receipt && <Signature {...receipt} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { width: "100%", maxWidth: 320, alignSelf: "center", aspectRatio: SIGNATURE_ASPECT },
});
