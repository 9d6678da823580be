import type { VisitNames } from "@fieldvisit/device";
import type { Visit } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Hero, Inline, KeyValue, Pill } from "@/components/ui";
import { outcomeLook, statusLook } from "@/components/visit/presentation";
import { useMe } from "@/hooks/device";
import { formatDay, formatDistance, formatDuration, formatPoint, formatTime } from "@/i18n";

/** Who was visited, by whom, when and from where. */
export function VisitHeading({ visit, names: { physician, rep } }: { visit: Visit; names: VisitNames }): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "visitDetail" });
  const me = useMe();
  const { startedAt, endedAt, distanceFromPhysicianM, accuracyM, startLat, startLng } = visit;
  const start = formatTime(startedAt);
  const facts = [
    [t("rep"), rep?.id !== me.id && rep?.name],
    [t("time"), endedAt ? t("period", { start, end: formatTime(endedAt) }) : start],
    [t("duration"), endedAt && formatDuration(Date.parse(endedAt) - Date.parse(startedAt))],
    [t("distance"), distanceFromPhysicianM !== null && formatDistance(distanceFromPhysicianM)],
    [t("accuracy"), accuracyM !== null && t("within", { distance: formatDistance(accuracyM) })],
    [t("position"), startLat !== null && startLng !== null && formatPoint({ lat: startLat, lng: startLng })],
  ] as const;
  return (
    <Hero
      overline={formatDay(visit.localDate)}
      title={physician?.name ?? t("unknownPhysician")}
      subtitle={[physician?.specialty, physician?.institution].filter(Boolean).join(" · ")}
    >
      <Inline>
        <Pill {...statusLook(visit.status)} />
        {visit.outcome && <Pill {...outcomeLook(visit.outcome)} />}
        {physician && physician.status !== "approved" && (
          <Pill tone="warning" label={t(`physicianStatuses.${physician.status}`)} />
        )}
      </Inline>
      <Card>{facts.map(([label, value]) => !!value && <KeyValue key={label} label={label} value={value} />)}</Card>
    </Hero>
  );
}
