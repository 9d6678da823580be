import type { NamedLot } from "@fieldvisit/device";
import type { StockMovement } from "@fieldvisit/shared";
import HandHelping from "lucide-react-native/icons/hand-helping";
import PackagePlus from "lucide-react-native/icons/package-plus";
import Scale from "lucide-react-native/icons/scale";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type PillProps, Row } from "@/components/ui";
import { formatDateTime, formatNumber } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

const LOOKS = {
  allocation: { icon: PackagePlus, tone: "success" },
  delivery: { icon: HandHelping, tone: "primary" },
  adjustment: { icon: Scale, tone: "warning" },
} as const;

interface MovementRowProps {
  movement: StockMovement;
  /** From the `namedLots` query. */
  lot: NamedLot | undefined;
  physicianName?: string;
  /** From `useUnsentPill`. */
  unsent?: PillProps;
}

/** A line of a stock history. One that a visit made opens that visit. */
export function MovementRow({ movement, lot, physicianName, unsent }: MovementRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { type, qty, visitId, reason, at } = movement;
  const lines = [
    [t(`lots.movements.${type}`), lot && t("lots.lot", { lot: lot.lot }), physicianName, reason],
    [formatDateTime(at)],
  ];
  return (
    <Row
      {...LOOKS[type]}
      title={lot?.product?.name ?? t("lots.unknownProduct")}
      detail={lines.map((facts) => facts.filter(Boolean).join(" · ")).join("\n")}
      value={`${qty < 0 ? "−" : "+"}${formatNumber(Math.abs(qty))}`}
      pill={unsent}
      onPress={visitId ? () => navigation.push("VisitDetail", { visitId }) : undefined}
    />
  );
}
