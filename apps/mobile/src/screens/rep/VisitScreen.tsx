import { visitBrief } from "@fieldvisit/device";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { QueryView, Screen } from "@/components/ui";
import { DraftScope } from "@/components/visit/DraftScope";
import { LiveVisit } from "@/components/visit/LiveVisit";
import { NoVisit } from "@/components/visit/NoVisit";
import { StartingVisit } from "@/components/visit/StartingVisit";
import { useDeviceQuery } from "@/hooks/device";
import { useOpenVisit } from "@/hooks/openVisit";
import { useToday } from "@/hooks/time";
import type { ScreenProps } from "@/navigation/routes";

function BeforeStart({ physicianId }: { physicianId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDeviceQuery(visitBrief, physicianId, useToday());
  if (query.data) return <StartingVisit physician={query.data.physician} />;
  return (
    <Screen title={t("visit.title")}>
      <QueryView query={query} empty={<NoVisit />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function VisitScreen({ navigation, route }: ScreenProps<"Visit">): ReactNode {
  const physicianId = route.params?.physicianId ?? "";
  const isOpen = useOpenVisit(({ draft }) => draft !== null);
  // Once started, the physician leaves the address, or a browser's history could start a second visit.
  useEffect(() => {
    if (isOpen && physicianId) navigation.setParams({ physicianId: undefined });
  }, [isOpen, physicianId, navigation]);
  return <DraftScope fallback={<BeforeStart physicianId={physicianId} />}>{liveVisit}</DraftScope>;
}

const liveVisit = <LiveVisit />;
