import { deliveriesAtClose } from "@fieldvisit/shared";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { Button, Hero, IconTile, Inline, Pill, QueryView, Row, Screen, ScreenArrived, Section } from "@/components/ui";
import { addressOf } from "@/components/visit/BriefDetails";
import { NoVisit } from "@/components/visit/NoVisit";
import { statusLook, visitLook } from "@/components/visit/presentation";
import { ReceiptCard } from "@/components/visit/ReceiptCard";
import { RecordState } from "@/components/visit/RecordState";
import { VisitFlags } from "@/components/visit/VisitFlags";
import { useDeviceQuery } from "@/hooks/device";
import { type Summary, summaryOf } from "@/hooks/summary";
import { useToday } from "@/hooks/time";
import { formatDuration, formatTime } from "@/i18n";
import type { ScreenProps } from "@/navigation/routes";

function SummaryHero({ visit, name }: Omit<Summary, "next">): ReactNode {
  const { t } = useTranslation();
  const { startedAt, endedAt, productIdsPresented: products, promotionIds: promotions } = visit;
  const span =
    endedAt &&
    t("visit.summary.span", {
      ...{ from: formatTime(startedAt), to: formatTime(endedAt) },
      duration: formatDuration(Date.parse(endedAt) - Date.parse(startedAt)),
    });
  return (
    <Hero
      overline={t(visit.status === "missed" ? "visit.summary.missed" : "visit.summary.completed")}
      title={name}
      subtitle={span ?? visit.missReason ?? undefined}
      aside={<IconTile round {...statusLook(visit.status)} />}
    >
      {visit.outcome && (
        <Inline>
          <Pill {...visitLook(visit)} />
          {products.length > 0 && <Pill label={t("visit.summary.products", { count: products.length })} />}
          {promotions.length > 0 && <Pill label={t("visit.summary.promotions", { count: promotions.length })} />}
        </Inline>
      )}
    </Hero>
  );
}

export function VisitSummaryScreen({ navigation, route }: ScreenProps<"VisitSummary">): ReactNode {
  const { t } = useTranslation();
  const { visitId } = route.params;
  const query = useDeviceQuery(summaryOf, visitId, useToday());
  const next = query.data?.next;
  const toToday = (): void => navigation.popTo("Home", { screen: "Today" });
  const toNext = (): void => next && navigation.replace("VisitBrief", { physicianId: next.physician.id });
  const footer = next ? (
    <Button large icon={ArrowRight} label={t("visit.summary.nextStop")} onPress={toNext} />
  ) : (
    <Button large label={t("visit.toToday")} onPress={toToday} />
  );
  // The spinner answered the tap, so this arrives whole. Deferred, it would wait for Today's render beneath it.
  return (
    <ScreenArrived value>
      <Screen
        title={t("visit.summary.title")}
        onBack={toToday}
        actions={<ConnectionBadge />}
        footer={query.data && footer}
      >
        <QueryView query={query} empty={<NoVisit />}>
          {({ visit, name }) => (
            <>
              <SummaryHero {...{ visit, name }} />
              <RecordState recordId={visitId} />
              <VisitFlags flags={visit.flags} />
              {deliveriesAtClose(visit).length > 0 && (
                <ReceiptCard
                  physicianName={name}
                  day={visit.localDate}
                  deliveries={deliveriesAtClose(visit)}
                  receipt={visit.receipt}
                />
              )}
              {next && (
                <Section title={t("visit.summary.upNext")}>
                  <Row
                    icon={String(next.order)}
                    title={next.physician.name}
                    detail={addressOf(next.physician)}
                    onPress={toNext}
                  />
                </Section>
              )}
              <Button
                variant="plain"
                label={t("visit.summary.review")}
                onPress={() => navigation.navigate("VisitDetail", { visitId })}
              />
            </>
          )}
        </QueryView>
      </Screen>
    </ScreenArrived>
  );
}
