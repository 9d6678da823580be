import { physicianCard } from "@fieldvisit/device";
import { isVisitable } from "@fieldvisit/shared";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContactCard } from "@/components/physicians/ContactCard";
import { PhysicianHistory } from "@/components/physicians/PhysicianHistory";
import { physicianStatusPill } from "@/components/physicians/PhysicianRow";
import { ReviewNotice } from "@/components/physicians/ReviewNotice";
import { useUnsentPill } from "@/components/sync/recordState";
import { Button, EmptyState, Hero, IconButton, Inline, Pill, QueryView, Screen, Section } from "@/components/ui";
import { useDeviceQuery, useMe } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

export function PhysicianScreen({ navigation, route }: ScreenProps<"Physician">): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const { physicianId } = route.params;
  const card = useDeviceQuery(physicianCard, physicianId);
  const unsent = useUnsentPill()(physicianId);
  const known = card.data?.physician;
  return (
    <Screen
      title={t("physicians.one")}
      actions={
        known &&
        known.status !== "rejected" && (
          <IconButton
            icon={Pencil}
            label={t("physicians.edit")}
            onPress={() => navigation.navigate("PhysicianForm", { physicianId })}
          />
        )
      }
      footer={
        known &&
        me.role === "rep" &&
        isVisitable(known, me.id) && (
          <Button
            large
            icon={Play}
            label={t("physicians.startVisit")}
            onPress={() => navigation.navigate("VisitBrief", { physicianId })}
          />
        )
      }
    >
      <QueryView
        query={card}
        empty={<EmptyState icon={UserX} title={t("physicians.gone")} message={t("physicians.goneHint")} />}
      >
        {({ physician, successor }) => (
          <>
            <Hero overline={physician.specialty} title={physician.name} subtitle={physician.institution}>
              <Inline>
                <Pill {...physicianStatusPill(physician)} />
                {unsent && <Pill {...unsent} />}
              </Inline>
            </Hero>
            <ReviewNotice physician={physician} successor={successor} />
            <Section title={t("physicians.contact")}>
              <ContactCard physician={physician} />
            </Section>
            {!physician.mergedInto && <PhysicianHistory physicianId={physicianId} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
