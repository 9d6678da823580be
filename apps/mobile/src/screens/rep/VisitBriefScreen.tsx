import { recordMissed, visitBrief, visitShelf } from "@fieldvisit/device";
import { isVisitable } from "@fieldvisit/shared";
import Play from "lucide-react-native/icons/play";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, QueryView, Screen } from "@/components/ui";
import { BriefDetails } from "@/components/visit/BriefDetails";
import { MissedButton } from "@/components/visit/MissedButton";
import { NoVisit } from "@/components/visit/NoVisit";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { useOpenVisit } from "@/hooks/openVisit";
import { useToday } from "@/hooks/time";
import type { ScreenProps } from "@/navigation/routes";

export function VisitBriefScreen({ navigation, route }: ScreenProps<"VisitBrief">): ReactNode {
  const { t } = useTranslation();
  const { physicianId } = route.params;
  const device = useDevice();
  const today = useToday();
  const query = useDeviceQuery(visitBrief, physicianId, today);
  // Read now, so that Start waits for nothing but the fix.
  useDeviceQuery(visitShelf, today);
  const openWith = useOpenVisit(({ draft }) => draft?.physicianId);
  const [missedId] = useState(device.newId);
  const visitable = !!query.data && isVisitable(query.data.physician, device.userId);
  const canStart = visitable && !openWith;

  const miss = async (reason: string): Promise<string> => {
    await recordMissed(device, missedId, physicianId, reason);
    return missedId;
  };
  const start = (): void => navigation.navigate("Visit", { physicianId });
  return (
    <Screen
      title={t("visit.brief.title")}
      footer={canStart && <Button large icon={Play} label={t("today.start")} onPress={start} />}
    >
      <QueryView query={query} empty={<NoVisit title={t("visit.unknownPhysician")} />}>
        {(brief) => (
          <>
            {!visitable && <Notice tone="warning" message={t("visit.notVisitable")} />}
            {!!openWith && openWith !== physicianId && <Notice message={t("visit.otherOpen")} />}
            <BriefDetails brief={brief} />
            {visitable && openWith !== physicianId && <MissedButton record={miss} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
