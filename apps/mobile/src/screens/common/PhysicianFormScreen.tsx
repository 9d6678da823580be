import { physicianCard } from "@fieldvisit/device";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PhysicianEditor } from "@/components/physicians/PhysicianEditor";
import { PhysicianGone } from "@/components/physicians/PhysicianGone";
import { QueryView, Screen } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

export function PhysicianFormScreen({ route }: ScreenProps<"PhysicianForm">): ReactNode {
  const physicianId = route.params?.physicianId;
  return physicianId ? <StoredPhysician key={physicianId} physicianId={physicianId} /> : <PhysicianEditor />;
}

function StoredPhysician({ physicianId }: { physicianId: string }): ReactNode {
  const { t } = useTranslation();
  const card = useDeviceQuery(physicianCard, physicianId);
  if (card.data) return <PhysicianEditor stored={card.data.physician} />;
  return (
    <Screen title={t("physicians.edit")}>
      <QueryView query={card} empty={<PhysicianGone />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
