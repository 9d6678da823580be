import { distanceM, type Point, suggestedOrder } from "@fieldvisit/shared";
import Check from "lucide-react-native/icons/check";
import RouteIcon from "lucide-react-native/icons/route";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row } from "@/components/ui";
import type { MappedStop } from "@/hooks/routeStops";
import { formatDistance } from "@/i18n";

interface SuggestedOrderProps {
  stops: MappedStop[];
  position: Point | null;
  onFollow: (stops: MappedStop[]) => void;
}

/** A fix wanders by less than this while its owner stands still. */
const MOVED_M = 100;

export function SuggestedOrder({ stops, position, onFollow }: SuggestedOrderProps): ReactNode {
  const { t } = useTranslation();
  const [start, setStart] = useState(position);
  if (position && (!start || distanceM(start, position) > MOVED_M)) setStart(position);
  const suggestion = useMemo(() => suggestedOrder(stops, start), [stops, start]);

  // One row in either case, so that the list does not jump under the thumb that reorders it.
  if (suggestion.stops.every((stop, index) => stop === stops[index])) {
    return <Row icon={Check} tone="success" title={t("map.route.suggested")} detail={t("map.route.followed")} />;
  }
  const order = suggestion.stops.map((stop) => stops.indexOf(stop) + 1).join(", ");
  const gain =
    suggestion.savedM >= 1
      ? t("map.route.shorter", { distance: formatDistance(suggestion.savedM) })
      : t("map.route.regrouped");
  return (
    <Row
      icon={RouteIcon}
      title={t("map.route.suggested")}
      detail={`${order}\n${gain}`}
      action={
        <Button
          label={t("map.route.use")}
          spokenLabel={t("map.route.useSuggested")}
          onPress={() => onFollow(suggestion.stops)}
        />
      }
    />
  );
}
