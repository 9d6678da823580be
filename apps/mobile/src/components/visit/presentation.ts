import { field, type Outcome, type StopStatus, type Visit } from "@fieldvisit/shared";
import type { LucideIcon } from "lucide-react-native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import DoorClosed from "lucide-react-native/icons/door-closed";
import Equal from "lucide-react-native/icons/equal";
import ThumbsDown from "lucide-react-native/icons/thumbs-down";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import Timer from "lucide-react-native/icons/timer";
import type { Option } from "@/components/ui";
import { i18n } from "@/i18n";
import type { Tone } from "@/theme";

/** Fits a `Pill`, and a `Row`'s icon and tone. */
export interface Look {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

const OUTCOMES: Record<Outcome, Omit<Look, "label">> = {
  interested: { tone: "success", icon: ThumbsUp },
  neutral: { tone: "primary", icon: Equal },
  not_interested: { tone: "accent", icon: ThumbsDown },
  absent: { tone: "warning", icon: DoorClosed },
};

const STATUSES: Record<StopStatus, Omit<Look, "label">> = {
  planned: { tone: "neutral", icon: CircleDashed },
  in_progress: { tone: "primary", icon: Timer },
  completed: { tone: "success", icon: CircleCheck },
  missed: { tone: "danger", icon: CalendarX },
};

export const outcomeLook = (outcome: Outcome): Look => ({
  ...OUTCOMES[outcome],
  label: i18n.t(`visitRecord.outcomes.${outcome}`),
});

/** For a stop or a visit. */
export const statusLook = (status: StopStatus): Look => ({
  ...STATUSES[status],
  label: i18n.t(`visitRecord.statuses.${status}`),
});

/** A completed visit is known by its outcome, and any other by its status. */
export const visitLook = (visit: Pick<Visit, "status" | "outcome">): Look =>
  visit.outcome ? outcomeLook(visit.outcome) : statusLook(visit.status);

export const outcomeOptions = (): Option<Outcome>[] =>
  field.outcome.options.map((value) => ({ value, ...outcomeLook(value) }));
