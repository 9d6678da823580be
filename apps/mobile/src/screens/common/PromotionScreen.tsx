import { promotionWithProducts, withPromotion } from "@fieldvisit/device";
import { isRunning } from "@fieldvisit/shared";
import Megaphone from "lucide-react-native/icons/megaphone";
import { type ReactNode, use, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Presentation } from "@/components/promotions/Presentation";
import { RecordLoader, ScreenArrived } from "@/components/ui";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { useMaterialDownloads } from "@/hooks/materials";
import type { ScreenProps } from "@/navigation/routes";

export function PromotionScreen({ route, navigation }: ScreenProps<"Promotion">): ReactNode {
  const { t } = useTranslation();
  const { visit } = useDevice();
  const query = useDeviceQuery(promotionWithProducts, route.params.promotionId);
  const promotion = query.data;
  const [openedFromVisit] = useState(() => String(navigation.getState().routes.at(-2)?.name) === "Visit");
  const arrived = use(ScreenArrived);
  useMaterialDownloads();

  useEffect(() => {
    // Without focus it is on its way out, and the rep may already have undone the mark.
    if (!openedFromVisit || !arrived || !promotion || !navigation.isFocused()) return;
    visit.edit((draft) => (isRunning(promotion, draft.localDate) ? withPromotion(draft, promotion) : draft));
  }, [openedFromVisit, arrived, promotion, navigation, visit]);

  return (
    <RecordLoader
      query={query}
      title={t("promotions.overline")}
      missing={{ icon: Megaphone, title: t("promotions.gone") }}
    >
      {(shown) => <Presentation promotion={shown} onClose={() => navigation.goBack()} />}
    </RecordLoader>
  );
}
