import { namedLots } from "@fieldvisit/device";
import { type Delivery, type Receipt, SIGNATURE_BOX, unitsIn } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Card, KeyValue, Stack, Text } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { formatDateTime, formatDay, formatNumber } from "@/i18n";
import { useTheme } from "@/theme";
import { DeliveryLine } from "./DeliveryLine";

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
  const { colors } = useTheme();
  return (
    <Stack gap="xs">
      <View
        accessible
        role="img"
        aria-label={t("visitRecord.receipt.signature", { name: signerName })}
        style={styles.box}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}>
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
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
  box: { width: "100%", maxWidth: 320, alignSelf: "center", aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height },
});
