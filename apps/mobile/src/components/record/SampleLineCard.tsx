import type { RepLot } from "@fieldvisit/device";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, IconButton, Inline, Notice, QuantityStepper, Stack, Text } from "@/components/ui";
import { formatDay, formatNumber } from "@/i18n";
import { space } from "@/theme";

interface SampleLineCardProps {
  lot: RepLot | undefined;
  qty: number;
  max: number;
  onQuantity: (qty: number) => void;
  onChangeLot: () => void;
  onRemove: () => void;
}

export function SampleLineCard({ lot, qty, max, onQuantity, onChangeLot, onRemove }: SampleLineCardProps): ReactNode {
  const { t } = useTranslation();
  const [stopped, setStopped] = useState(false);
  const product = lot?.product?.name ?? t("lots.unknownProduct");
  const line = lot ? t("correction.lineName", { product, lot: lot.lot }) : product;
  return (
    <Card>
      <View style={styles.heading}>
        <Stack gap="xs" style={styles.names}>
          <Text variant="subtitle">{product}</Text>
          {lot && <Text muted>{t("visitRecord.receipt.line", { lot: lot.lot, expiry: formatDay(lot.expiry) })}</Text>}
        </Stack>
        <IconButton
          icon={Trash}
          variant="plain"
          tone="danger"
          label={t("correction.remove", { line })}
          onPress={onRemove}
        />
      </View>
      <Inline spread>
        <Button
          variant="soft"
          label={t("correction.changeLot")}
          spokenLabel={t("correction.changeLotOf", { line })}
          onPress={onChangeLot}
        />
        <QuantityStepper
          label={t("correction.quantity", { line })}
          value={qty}
          max={max}
          onChange={onQuantity}
          onLimit={(limit) => setStopped(limit === "max")}
        />
      </Inline>
      {stopped && qty === max && (
        <Notice tone="warning" message={t("correction.atLimit", { units: formatNumber(max) })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  names: { flex: 1 },
});
