import { activePromotions, type PromotionWithProducts } from "@fieldvisit/device";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PromotionRow } from "@/components/promotions/PromotionRow";
import { EmptyState, List, QueryView, Screen } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { useToday } from "@/hooks/time";
import { formatPeriod } from "@/i18n";

export function PromotionsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDeviceQuery(activePromotions, useToday());
  const detailOf = ({ products, startDate, endDate }: PromotionWithProducts): string =>
    [products.map((product) => product.name).join(", "), formatPeriod(startDate, endDate)].filter(Boolean).join("\n");
  return (
    <Screen title={t("sections.Promotions")} scroll={false}>
      <QueryView
        inset
        query={query}
        empty={<EmptyState icon={Megaphone} title={t("promotions.none")} message={t("promotions.noneHint")} />}
      >
        {(promotions) => (
          <List
            data={promotions}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PromotionRow promotion={item} detail={detailOf(item)} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
