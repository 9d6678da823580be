import { dayOf } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Pin } from "@/components/map/pins";
import { Row } from "@/components/ui";
import type { Member } from "@/hooks/teamPositions";
import { formatAgo, formatDay, formatTime, i18n } from "@/i18n";
import { initialsOf } from "@/lib/initials";
import type { Tone } from "@/theme";

/** "14:05" today, and "5 Jan, 14:05" before. */
const timeOf = (at: string, now: number): string =>
  dayOf(at) === dayOf(now) ? formatTime(at) : `${formatDay(at, "short")}, ${formatTime(at)}`;

const lastFix = (at: string, now: number): string =>
  i18n.t("map.team.lastFix", { time: timeOf(at, now), ago: formatAgo(at, now) });

const freshness = (recent: boolean): { label: string; tone: Tone } =>
  recent ? { label: i18n.t("map.team.recent"), tone: "success" } : { label: i18n.t("map.team.stale"), tone: "neutral" };

/** None for a representative with no position. */
export function memberPin({ rep, position, recent }: Member, now: number, raised: boolean, onPress: () => void): Pin[] {
  if (!position) return [];
  const { label, tone } = freshness(recent);
  const [text, caption] = [initialsOf(rep.name), timeOf(position.at, now)];
  return [
    {
      id: rep.id,
      point: { lat: position.lat, lng: position.lng },
      text,
      caption,
      // It begins with what the pin shows, which is what a user of voice control will say.
      label: `${text} ${caption}: ${rep.name}, ${label}, ${formatAgo(position.at, now)}`,
      tone,
      raised,
      onPress,
    },
  ];
}

interface MemberRowProps {
  member: Member;
  now: number;
  focused: boolean;
  onPress: () => void;
}

export function MemberRow({ member: { rep, position, recent }, now, focused, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const who = { icon: initialsOf(rep.name), title: rep.name };
  if (!position)
    return <Row {...who} tone="neutral" detail={t(position === null ? "map.team.noFix" : "map.team.unknown")} />;
  const pill = freshness(recent);
  return (
    <Row {...who} tone={pill.tone} pill={pill} detail={lastFix(position.at, now)} checked={focused} onPress={onPress} />
  );
}
