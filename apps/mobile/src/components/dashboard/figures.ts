import { progressPercent } from "@fieldvisit/shared";
import { formatNumber, formatPercent, i18n } from "@/i18n";

/** "12 of 10 · 100%": the count is true, and the percentage is capped. */
export function progressInWords(achieved: number, target: number): string {
  if (target === 0) return formatNumber(achieved);
  return i18n.t("reports.progress", {
    achieved: formatNumber(achieved),
    target: formatNumber(target, 1),
    percent: formatPercent(progressPercent(achieved, target) / 100),
  });
}
