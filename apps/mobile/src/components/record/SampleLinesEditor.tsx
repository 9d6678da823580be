import { type RepLot, repLots } from "@fieldvisit/device";
import { type Delivery, lotBlock, unitsIn } from "@fieldvisit/shared";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, type Option, OptionSheet, QueryView, Stack } from "@/components/ui";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { formatDay, formatNumber } from "@/i18n";
import { SampleLineCard } from "./SampleLineCard";

interface SampleLinesEditorProps {
  /** The lines as they stand on record. The stock on hand is already less these, so they can be given again. */
  recorded: readonly Delivery[];
  value: Delivery[];
  /** The visit's day, on which expiry is judged: the samples changed hands then. */
  day: string;
  onChange: (lines: Delivery[]) => void;
}

const unitsOf = (lines: readonly Delivery[], lotId: string): number =>
  unitsIn(lines.filter((line) => line.stockLotId === lotId));

/** Changes the lots and quantities of a closed visit's samples, within the stock. */
export function SampleLinesEditor({ recorded, value, day, onChange }: SampleLinesEditorProps): ReactNode {
  const { t } = useTranslation();
  const { userId, newId } = useDevice();
  const query = useDeviceQuery(repLots, userId);
  // The line whose lot is being chosen, which may be a new one.
  const [picking, setPicking] = useState<Delivery | null>(null);

  const without = (line: Delivery): Delivery[] => value.filter(({ id }) => id !== line.id);
  const put = (line: Delivery): void =>
    onChange(
      value.some(({ id }) => id === line.id) ? value.map((old) => (old.id === line.id ? line : old)) : [...value, line],
    );
  const available = (lot: RepLot, line: Delivery): number =>
    lot.qtyOnHand + unitsOf(recorded, lot.id) - unitsOf(without(line), lot.id);

  function optionsFor(line: Delivery, lots: RepLot[]): Option[] {
    const productId = lots.find((lot) => lot.id === line.stockLotId)?.productId;
    const options = lots.map((lot) => {
      const units = available(lot, line);
      const block = lotBlock({ expiry: lot.expiry, qtyOnHand: units }, day);
      const obstacle =
        unitsOf(without(line), lot.id) > 0 ? t("correction.alreadyListed") : block && t(`lots.cannotDeliver.${block}`);
      const state = obstacle ?? t("correction.available", { units: formatNumber(units) });
      return {
        value: lot.id,
        label: t("correction.lineName", { product: lot.product?.name ?? t("lots.unknownProduct"), lot: lot.lot }),
        detail: `${t("lots.expires", { day: formatDay(lot.expiry) })} · ${state}`,
        disabled: obstacle !== null,
        // The same product's lots first, as a wrong lot is most often one of those; then what can be chosen.
        rank: (lot.productId === productId ? 0 : 2) + Number(obstacle !== null),
      };
    });
    return options.sort((a, b) => a.rank - b.rank);
  }

  return (
    <QueryView query={query}>
      {(lots) => (
        <Stack gap="sm">
          {value.map((line) => {
            const lot = lots.find(({ id }) => id === line.stockLotId);
            return (
              <SampleLineCard
                key={line.id}
                lot={lot}
                qty={line.qty}
                max={lot ? Math.max(1, available(lot, line)) : line.qty}
                onQuantity={(qty) => put({ ...line, qty })}
                onChangeLot={() => setPicking(line)}
                onRemove={() => onChange(without(line))}
              />
            );
          })}
          <Button
            variant="soft"
            icon={Plus}
            label={t("correction.addLine")}
            onPress={() => setPicking({ id: newId(), stockLotId: "", qty: 1 })}
          />
          {picking && (
            <OptionSheet
              title={t("correction.chooseLot")}
              options={optionsFor(picking, lots)}
              chosen={[picking.stockLotId]}
              onClose={() => setPicking(null)}
              onPick={(stockLotId) => {
                const lot = lots.find(({ id }) => id === stockLotId);
                if (lot) put({ ...picking, stockLotId, qty: Math.min(picking.qty, available(lot, picking)) });
                setPicking(null);
              }}
            />
          )}
        </Stack>
      )}
    </QueryView>
  );
}
