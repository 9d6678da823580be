import {
  CLOCK_SKEW_MS,
  LEFT_OPEN_MS,
  LOW_ACCURACY_M,
  OFF_SITE_M,
  STALE_FIX_MS,
  type VisitFlag,
} from "@fieldvisit/shared";
import { millisecondsInHour } from "date-fns/constants";
import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Inline, Notice, Pill, Stack } from "@/components/ui";
import { formatDistance, formatDuration } from "@/i18n";

interface VisitFlagsProps {
  flags: readonly VisitFlag[];
  /** Only a pill for each, with no explanation. */
  compact?: boolean;
}

/** A visit's flags in plain words, or nothing when it has none. */
export function VisitFlags({ flags, compact }: VisitFlagsProps): ReactNode {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  if (compact) {
    return (
      <Inline gap="xs">
        {flags.map((flag) => (
          <Pill key={flag} tone="warning" icon={Flag} label={t(`visitRecord.flags.${flag}.label`)} />
        ))}
      </Inline>
    );
  }
  const limits = {
    offSite: formatDistance(OFF_SITE_M),
    lowAccuracy: formatDistance(LOW_ACCURACY_M),
    staleFix: formatDuration(STALE_FIX_MS),
    clockSkew: formatDuration(CLOCK_SKEW_MS),
    leftOpenHours: LEFT_OPEN_MS / millisecondsInHour,
  };
  return (
    <Stack gap="sm">
      {flags.map((flag) => (
        <Notice
          key={flag}
          tone="warning"
          icon={Flag}
          title={t(`visitRecord.flags.${flag}.label`)}
          message={t(`visitRecord.flags.${flag}.meaning`, limits)}
        />
      ))}
    </Stack>
  );
}
