import { type Suggestion, withProduct } from "@fieldvisit/device";
import PillIcon from "lucide-react-native/icons/pill";
import { type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useDraft } from "@/hooks/openVisit";
import { makeStyles, space } from "@/theme";
import { ProductSamples } from "./ProductSamples";

/** A product, numbered in the order presented. Once presented it opens on its samples. */
export function ProductCard({ product, reason, day }: Suggestion & { day: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { visit } = useDevice();
  const order = useDraft((draft) => draft.productIdsPresented.indexOf(product.id) + 1);
  const hasSamples = useDraft((draft) =>
    draft.deliveries.some((line) => product.lots.some((lot) => lot.id === line.stockLotId)),
  );
  const presented = order > 0;
  // The tick answers the tap, and the lots follow it.
  const showsSamples = useDeferredValue(presented || hasSamples);
  return (
    <Card style={[styles.card, presented && styles.presented]}>
      <Row
        bare
        icon={presented ? String(order) : PillIcon}
        title={product.name}
        detail={[product.presentation, reason && t(`visit.products.${reason}`)].filter(Boolean).join(" · ")}
        choice="checkbox"
        checked={presented}
        onPress={() => visit.edit((draft) => withProduct(draft, product.id, !presented))}
      />
      {showsSamples && <ProductSamples product={product} day={day} />}
    </Card>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  card: { padding: space.md },
  presented: { borderColor: tones.primary.ink },
}));
