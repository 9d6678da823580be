import type { ShelfProduct } from "@fieldvisit/device";
import { EXPIRY_WARNING_DAYS, isExpiringSoon, lotBlock, type StockLot } from "@fieldvisit/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Inline, Pill, QuantityStepper, Stack, Text, toast, Touchable } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { attempt, useDraft } from "@/hooks/openVisit";
import { formatDay, formatNumber } from "@/i18n";
import { makeStyles, radius, space, useTextLength } from "@/theme";
import { LotSheet } from "./LotSheet";

interface SamplesProps {
  product: ShelfProduct;
  /** The day on which expiry is judged. */
  day: string;
}

function SampleLine({ product, lot, day }: SamplesProps & { lot: StockLot }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = useTextLength(136);
  const { visit } = useDevice();
  const qty = useDraft((draft) => draft.deliveries.find((line) => line.stockLotId === lot.id)?.qty ?? 0);
  const [stopped, setStopped] = useState(false);
  const change = (units: number): void => {
    const wasSigned = !!visit.state.getState().draft?.receipt;
    setStopped(false);
    attempt(() => {
      visit.setSample({ ...lot, qtyBeforeVisit: lot.qtyOnHand }, units);
      if (wasSigned) toast(t("visit.signature.voided"), "warning");
    });
  };
  return (
    <View style={styles.line}>
      <Inline spread>
        <View accessible style={[styles.texts, { flexBasis }]}>
          <Text variant="title">{t("lots.lot", { lot: lot.lot })}</Text>
          <Text variant="label" muted>
            {t("lots.expires", { day: formatDay(lot.expiry) })}
          </Text>
        </View>
        <Stack gap="xs">
          <QuantityStepper
            label={t("visit.samples.quantity", { product: product.name, lot: lot.lot })}
            value={qty}
            min={0}
            // Stock can fall under a line that is already handed over, which must not be cut to fit.
            max={Math.max(qty, lot.qtyOnHand)}
            onChange={change}
            onLimit={(limit) => setStopped(limit === "max")}
          />
          <Text variant="caption" muted centered>
            {t("visit.samples.left", { left: formatNumber(Math.max(0, lot.qtyOnHand - qty)) })}
          </Text>
        </Stack>
      </Inline>
      {isExpiringSoon(lot, day) && (
        <Inline>
          <Pill tone="warning" label={t("lots.expiringSoon", { days: EXPIRY_WARNING_DAYS })} />
        </Inline>
      )}
      {stopped && (
        <Text role="alert" variant="label" tone="warning">
          {t("visit.samples.limit", { count: lot.qtyOnHand })}
        </Text>
      )}
    </View>
  );
}

/** A stepper for the usable lot that expires first, and for any other that the rep picks. */
export function ProductSamples({ product, day }: SamplesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const delivered = useDraft(
    useShallow((draft) => product.lots.filter((lot) => draft.deliveries.some((line) => line.stockLotId === lot.id))),
  );
  const [pickedId, setPickedId] = useState(delivered[0]?.id);
  const [picking, setPicking] = useState(false);
  const usable = product.lots.filter((lot) => !lotBlock(lot, day));
  const offered = usable.find((lot) => lot.id === pickedId) ?? usable[0];
  const shown = product.lots.filter((lot) => lot === offered || delivered.includes(lot));
  const seeLots = t("visit.samples.lots", { count: product.lots.length });

  return (
    <Stack gap="sm">
      {shown.map((lot) => (
        <SampleLine key={lot.id} {...{ product, lot, day }} />
      ))}
      {shown.length === 0 && (
        <Text muted style={styles.line}>
          {t(product.lots.length > 0 ? "visit.samples.noneUsable" : "visit.samples.noStock")}
        </Text>
      )}
      {product.lots.length > shown.length && (
        <Touchable
          label={t("visit.samples.lotsOf", { label: seeLots, product: product.name })}
          onPress={() => setPicking(true)}
          style={styles.link}
        >
          <Text variant="label" tone="primary" centered>
            {seeLots}
          </Text>
        </Touchable>
      )}
      {picking && (
        <LotSheet
          {...{ product, day }}
          chosen={shown.map((lot) => lot.id)}
          onClose={() => setPicking(false)}
          onPick={(lotId) => {
            setPickedId(lotId);
            setPicking(false);
          }}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { gap: space.sm, padding: space.md, borderRadius: radius.tile, backgroundColor: colors.ground },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  link: { justifyContent: "center", marginTop: -space.xs, marginBottom: -space.sm, borderRadius: radius.tile },
}));
