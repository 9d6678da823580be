import { type Suggestion, suggestedProducts, type VisitShelf, withProduct } from "@fieldvisit/device";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { OptionSheet, Section, Text } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useDraft } from "@/hooks/openVisit";
import { useStockDay } from "@/hooks/sync";
import { ProductCard } from "./ProductCard";

const SUGGESTED = 4;

interface ProductsSectionProps {
  shelf: VisitShelf;
  lastPresented: readonly string[] | undefined;
}

/** The likeliest products, then any others presented. Cards never change places, so nothing moves from under a thumb. */
export function ProductsSection({ shelf, lastPresented }: ProductsSectionProps): ReactNode {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);
  const day = useStockDay(useDraft((draft) => draft.localDate));
  // React Compiler does not remember these by itself, and a new ranking would draw the whole search again.
  const { ranked, suggestions, productOfLot } = useMemo(() => {
    const ranked = suggestedProducts(shelf, lastPresented ?? [], day);
    // A product that was withdrawn during the visit is no longer ranked, but its samples must stay in view.
    const all = shelf.products.map((product): Suggestion => ({ product, reason: undefined }));
    return {
      ranked,
      suggestions: new Map([...all, ...ranked].map((suggestion) => [suggestion.product.id, suggestion])),
      productOfLot: new Map(shelf.products.flatMap(({ id, lots }) => lots.map((lot) => [lot.id, id]))),
    };
  }, [shelf, lastPresented, day]);
  const wantedIds = useDraft(
    useShallow((draft) => [
      ...new Set([
        ...ranked.slice(0, SUGGESTED).map(({ product }) => product.id),
        ...draft.productIdsPresented,
        ...draft.deliveries.flatMap((line) => productOfLot.get(line.stockLotId) ?? []),
      ]),
    ]),
  );
  // A card that the search adds is behind its sheet, so the tap need not wait for it.
  const shownIds = useDeferredValue(wantedIds);

  const search = { label: t("visit.products.all", { count: ranked.length }), onPress: () => setSearching(true) };
  return (
    <Section title={t("visit.products.title")} action={ranked.length > SUGGESTED ? search : undefined}>
      {shownIds.map((id) => {
        const suggestion = suggestions.get(id);
        return suggestion && <ProductCard key={id} {...suggestion} day={day} />;
      })}
      {shownIds.length === 0 && <Text muted>{t("visit.products.none")}</Text>}
      {searching && <CatalogSheet ranked={ranked} onClose={() => setSearching(false)} />}
    </Section>
  );
}

function CatalogSheet({ ranked, onClose }: { ranked: Suggestion[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { visit } = useDevice();
  const options = ranked.map(({ product }) => ({
    value: product.id,
    label: product.name,
    detail: product.presentation,
  }));
  // As at the opening, so that a double tap does not undo itself before the sheet has closed.
  const [presented] = useState(() => visit.state.getState().draft?.productIdsPresented ?? []);
  return (
    <OptionSheet
      multiple
      title={t("visit.products.title")}
      options={options}
      chosen={presented}
      onClose={onClose}
      onPick={(id) => {
        visit.edit((draft) => withProduct(draft, id, !presented.includes(id)));
        onClose();
      }}
    />
  );
}
