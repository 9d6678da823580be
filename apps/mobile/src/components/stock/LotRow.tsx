import { EXPIRY_WARNING_DAYS, isExpiringSoon, lotBlock, type StockLot } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChoiceMark, Inline, Pill, type PillProps, Text, Touchable } from "@/components/ui";
import { formatDay, formatNumber } from "@/i18n";
import { space, useTextLength } from "@/theme";

interface LotRowProps {
  lot: Pick<StockLot, "lot" | "expiry" | "qtyOnHand">;
  /** The day on which expiry is judged: `useStockDay(...)`. */
  day: string;
  onPress?: () => void;
  /** Makes the row a radio, which an expired or empty lot disables, with the reason. */
  checked?: boolean;
  /** In a list, where the product is what the eye looks for. */
  compact?: boolean;
}

/** A lot, with its number and expiry large enough to check against the box. It has no card: put it in a divided one. */
export function LotRow({ lot, day, onPress, checked, compact }: LotRowProps): ReactNode {
  const { t } = useTranslation();
  const flexBasis = useTextLength(130);
  const isRadio = checked !== undefined;
  const block = lotBlock(lot, day);
  const disabled = isRadio && block !== null;
  const number = t("lots.lot", { lot: lot.lot });
  const expiry = t(block === "expired" ? "lots.expiredOn" : "lots.expires", { day: formatDay(lot.expiry) });
  const quantity = formatNumber(lot.qtyOnHand);

  let pill: PillProps | undefined;
  if (block) {
    const label = t(`lots.${isRadio ? "cannotDeliver" : "blocks"}.${block}`);
    pill = { label, tone: block === "expired" ? "danger" : "neutral" };
  } else if (isExpiringSoon(lot, day)) {
    pill = { label: t("lots.expiringSoon", { days: EXPIRY_WARNING_DAYS }), tone: "warning" };
  }

  const content = (
    <>
      {isRadio && (
        <View style={disabled && styles.spent}>
          <ChoiceMark choice="radio" checked={checked} />
        </View>
      )}
      <Inline spread style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text variant={compact ? "label" : "title"} muted={disabled}>
            {number}
          </Text>
          <Text variant={compact ? "detail" : "subtitle"} muted>
            {expiry}
          </Text>
          {pill && <Pill {...pill} />}
        </View>
        <View style={styles.quantity}>
          <Text variant={compact ? "title" : "heading"} muted={block !== null}>
            {quantity}
          </Text>
          <Text variant="caption" muted>
            {t("lots.onHand")}
          </Text>
        </View>
      </Inline>
    </>
  );
  const label = [number, expiry, `${quantity} ${t("lots.onHand")}`, pill?.label].filter(Boolean).join(", ");
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...{ label, disabled, onPress }}
      role={isRadio ? "radio" : "button"}
      aria-checked={checked}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  body: { flex: 1 },
  texts: { flexGrow: 1, flexShrink: 1, alignItems: "flex-start", gap: space.xs },
  quantity: { alignItems: "flex-end" },
  spent: { opacity: 0.35 },
});
