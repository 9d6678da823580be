import { unitsIn, type Visit } from "@fieldvisit/shared";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type PillProps, Row } from "@/components/ui";
import { formatDay, formatTime } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { visitLook } from "./presentation";

interface VisitRowProps {
  visit: Visit;
  /** The physician's name, in a list of several. Without it the row is titled by its date. */
  title?: string;
  /** The representative's name, in a team's list. */
  repName?: string;
  /** From `useUnsentPill`. It takes the place of the outcome. */
  unsent?: PillProps;
  bare?: boolean;
}

/** A visit in a history, which opens its record. */
export function VisitRow({ visit, title, repName, unsent, bare }: VisitRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label, tone, icon } = visitLook(visit);
  const when = `${formatDay(visit.localDate)}, ${formatTime(visit.startedAt)}`;
  const count = unitsIn(visit.deliveries);
  const facts = [
    repName,
    title && when,
    count > 0 && t("visitRecord.samples", { count }),
    visit.missReason,
    ...visit.flags.map((flag) => t(`visitRecord.flags.${flag}.label`)),
  ];
  return (
    <Row
      {...{ icon, tone, bare }}
      {...(visit.flags.length > 0 && { icon: Flag, tone: "warning" })}
      title={title ?? when}
      detail={facts.filter(Boolean).join(" · ")}
      detailLines={3}
      pill={unsent ?? { label, tone }}
      onPress={() => navigation.push("VisitDetail", { visitId: visit.id })}
    />
  );
}
