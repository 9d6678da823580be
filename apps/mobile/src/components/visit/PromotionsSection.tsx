import { withoutPromotion } from "@fieldvisit/device";
import type { Promotion } from "@fieldvisit/shared";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Megaphone from "lucide-react-native/icons/megaphone";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMaterialPill } from "@/components/promotions/materialPill";
import { IconButton, Row, Section } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useDraft } from "@/hooks/openVisit";
import { formatDay } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

function PromotionLine({ promotion, isNew }: { promotion: Promotion; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { visit } = useDevice();
  const presented = useDraft((draft) => draft.promotions.some(({ id }) => id === promotion.id));
  const material = useMaterialPill(promotion.materialUrl);
  const until = t("visit.promotions.until", { day: formatDay(promotion.endDate, "short") });
  return (
    <Row
      icon={presented ? CircleCheck : Megaphone}
      tone={presented ? "success" : "accent"}
      title={promotion.title}
      detail={presented ? t("visit.promotions.presented") : isNew ? `${t("visit.promotions.new")} · ${until}` : until}
      pill={presented ? undefined : material}
      onPress={() => navigation.navigate("Promotion", { promotionId: promotion.id })}
      action={
        presented && (
          <IconButton
            icon={Undo2}
            variant="soft"
            tone="neutral"
            label={t("visit.promotions.undo", { title: promotion.title })}
            onPress={() => visit.edit((draft) => withoutPromotion(draft, promotion.id))}
          />
        )
      }
    />
  );
}

/** Running promotions. Opening one shows it to the physician, which marks it as presented. */
export function PromotionsSection({ running, unseen }: { running: Promotion[]; unseen: Promotion[] }): ReactNode {
  const { t } = useTranslation();
  if (running.length === 0) return null;
  return (
    <Section title={t("visit.promotions.title")}>
      {running.map((promotion) => (
        <PromotionLine key={promotion.id} promotion={promotion} isNew={unseen.some(({ id }) => id === promotion.id)} />
      ))}
    </Section>
  );
}
