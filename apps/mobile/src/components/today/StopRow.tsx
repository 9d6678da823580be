import type { DayStop } from "@fieldvisit/device";
import { unitsIn } from "@fieldvisit/shared";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentPill } from "@/components/sync/recordState";
import { Row } from "@/components/ui";
import { statusLook, visitLook } from "@/components/visit/presentation";
import { useDevice } from "@/hooks/device";
import { formatTime } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

interface StopRowProps {
  stop: DayStop;
  /** Its place on the route. An unplanned visit has none. */
  order: number | undefined;
  isToday: boolean;
}

/** A stop still to make opens on its brief, the open one on the visit, and a closed one on its record. */
export const StopRow = memo(function StopRow({ stop, order, isToday }: StopRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const device = useDevice();
  const { physicianId, physician, status, visits } = stop;
  const unsent = visits.map(({ id }) => id).map(useUnsentPill());
  const look = statusLook(status);
  const visit = visits.filter((candidate) => candidate.status === status).at(-1);
  const count = unitsIn(visits.flatMap(({ deliveries }) => deliveries));
  const facts = visit
    ? [
        formatTime(visit.startedAt),
        visit.outcome ? visitLook(visit).label : visit.missReason,
        count > 0 && t("visitRecord.samples", { count }),
        ...visit.flags.map((flag) => t(`visitRecord.flags.${flag}.label`)),
      ]
    : [physician?.specialty, physician?.address];

  const open = (): void => {
    const draftId = device.visit.state.getState().draft?.id;
    // Today's missed stop can be tried again, from its brief.
    const isSettled = status === "completed" || (status === "missed" && !isToday);
    if (visits.some(({ id }) => id === draftId)) navigation.navigate("Visit");
    else if (visit && isSettled) navigation.navigate("VisitDetail", { visitId: visit.id });
    else navigation.navigate("VisitBrief", { physicianId });
  };
  const unsentPill =
    status !== "in_progress" && (unsent.find((pill) => pill?.tone === "danger") ?? unsent.find(Boolean));
  return (
    <Row
      icon={status === "planned" && order ? String(order) : look.icon}
      tone={status === "planned" ? "primary" : look.tone}
      title={physician?.name ?? t("today.unknownPhysician")}
      detail={facts.filter(Boolean).join(" · ")}
      detailLines={2}
      pill={unsentPill || { label: look.label, tone: look.tone }}
      onPress={open}
    />
  );
});
