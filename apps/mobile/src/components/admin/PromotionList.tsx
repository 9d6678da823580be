import { allPromotions } from "@fieldvisit/device";
import { isRunning, matchesSearch, type Promotion } from "@fieldvisit/shared";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentPill } from "@/components/sync/recordState";
import { EmptyState, List, type PillProps, QueryView, Row } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { useToday } from "@/hooks/time";
import { formatPeriod } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { NoMatches } from "./NoMatches";

export function PromotionList({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unsentPill = useUnsentPill();
  const today = useToday();
  const phaseOf = (promotion: Promotion): PillProps => {
    if (isRunning(promotion, today)) return { label: t("admin.promotions.running"), tone: "success" };
    return promotion.startDate > today
      ? { label: t("admin.promotions.upcoming"), tone: "primary" }
      : { label: t("admin.promotions.ended") };
  };
  return (
    <QueryView
      inset
      query={useDeviceQuery(allPromotions)}
      empty={
        <EmptyState icon={Megaphone} title={t("admin.promotions.none")} message={t("admin.promotions.noneHint")} />
      }
    >
      {(promotions) => (
        <List
          data={promotions.filter(({ title }) => matchesSearch(title, search))}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={NoMatches}
          renderItem={({ item }) => (
            <Row
              icon={Megaphone}
              tone="accent"
              title={item.title}
              detail={formatPeriod(item.startDate, item.endDate)}
              pill={unsentPill(item.id) ?? phaseOf(item)}
              onPress={() => navigation.navigate("PromotionForm", { promotionId: item.id })}
            />
          )}
        />
      )}
    </QueryView>
  );
}
