import type { NamedLot } from "@fieldvisit/device";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { formatDay, formatNumber } from "@/i18n";
import { space } from "@/theme";

/** Product, lot, expiry and quantity: all that traces a sample. */
export function DeliveryLine({ lot, qty }: { lot: NamedLot | undefined; qty: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.line}>
      <View style={styles.texts}>
        <Text variant="label">{lot?.product?.name ?? t("lots.unknownProduct")}</Text>
        {!!lot?.product?.presentation && (
          <Text variant="detail" muted>
            {lot.product.presentation}
          </Text>
        )}
        {lot && (
          <Text variant="detail" muted>
            {t("visitRecord.receipt.line", { lot: lot.lot, expiry: formatDay(lot.expiry) })}
          </Text>
        )}
      </View>
      <Text variant="title">× {formatNumber(qty)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: 2 },
});
