import type { VisitBrief } from "@fieldvisit/device";
import type { Physician, Visit } from "@fieldvisit/shared";
import Clock from "lucide-react-native/icons/clock";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import MapPin from "lucide-react-native/icons/map-pin";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentPill } from "@/components/sync/recordState";
import { Card, Hero, KeyValue, Notice, Row, Section, Text } from "@/components/ui";
import { formatDay, formatNumber } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { VisitRow } from "./VisitRow";

export const addressOf = ({ address, city }: Physician): string => [address, city].filter(Boolean).join(", ");

function PastVisit({ title, visit }: { title: string; visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const unsent = useUnsentPill()(visit.id);
  return (
    <Section title={title}>
      <Card>
        <VisitRow bare visit={visit} unsent={unsent} />
        {!!visit.note && <Text numberOfLines={8}>{visit.note}</Text>}
        {!!visit.nextStep && <Notice icon={Lightbulb} title={t("visit.nextStep")} message={visit.nextStep} />}
      </Card>
    </Section>
  );
}

export function BriefDetails({ brief }: { brief: VisitBrief }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { physician, lastMeeting, lastAttempt, samplesThisYear, newPromotions } = brief;
  const address = addressOf(physician);
  return (
    <>
      <Hero overline={physician.specialty} title={physician.name} subtitle={physician.institution}>
        {!!(address || physician.officeHours) && (
          <Card>
            {!!address && <Row bare icon={MapPin} title={address} detail={t("visit.brief.address")} />}
            {!!physician.officeHours && (
              <Row bare icon={Clock} title={physician.officeHours} detail={t("visit.brief.officeHours")} />
            )}
          </Card>
        )}
      </Hero>
      {lastAttempt && <PastVisit title={t("visit.brief.lastAttempt")} visit={lastAttempt} />}
      {lastMeeting ? (
        <PastVisit title={t("visit.brief.lastVisit")} visit={lastMeeting} />
      ) : (
        <Notice message={t("visit.brief.firstVisit")} />
      )}
      {newPromotions.length > 0 && (
        <Section title={t("visit.brief.newPromotions")}>
          {newPromotions.map(({ id, title, endDate }) => (
            <Row
              key={id}
              icon={Megaphone}
              tone="accent"
              title={title}
              detail={t("visit.promotions.until", { day: formatDay(endDate, "short") })}
              onPress={() => navigation.navigate("Promotion", { promotionId: id })}
            />
          ))}
        </Section>
      )}
      <Section title={t("visit.brief.samples")}>
        <Card divided>
          {samplesThisYear.map(({ productId, name, units }) => (
            <KeyValue key={productId} label={name ?? t("lots.unknownProduct")} value={formatNumber(units)} />
          ))}
          {samplesThisYear.length === 0 && <Text muted>{t("visit.brief.noSamples")}</Text>}
        </Card>
      </Section>
    </>
  );
}
