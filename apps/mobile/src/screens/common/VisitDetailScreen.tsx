import { firstRefusedChangeOf } from "@fieldvisit/device";
import { isClosed } from "@fieldvisit/shared";
import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { VisitRecord } from "@/components/record/VisitRecord";
import { Button, QueryView, Screen } from "@/components/ui";
import { useDeviceQuery, useMe } from "@/hooks/device";
import { useVisitRecord } from "@/hooks/visitRecord";
import type { ScreenProps } from "@/navigation/routes";

export function VisitDetailScreen({ route, navigation }: ScreenProps<"VisitDetail">): ReactNode {
  const { t } = useTranslation();
  const { visitId } = route.params;
  const me = useMe();
  const query = useVisitRecord(visitId);
  const refused = useDeviceQuery(firstRefusedChangeOf, visitId).data;
  const correctable = query.data?.repId === me.id && isClosed(query.data);
  // A further correction would only be refused along with what it follows.
  const action = refused
    ? {
        label: t("correction.refused.putRight"),
        onPress: () => navigation.navigate("RefusedRecord", { opId: refused.id }),
      }
    : { label: t("correction.title"), onPress: () => navigation.navigate("VisitCorrection", { visitId }) };
  return (
    <Screen
      title={t("visitDetail.title")}
      footer={correctable && <Button large variant={refused ? "solid" : "soft"} icon={PencilLine} {...action} />}
    >
      <QueryView query={query}>{(visit) => <VisitRecord visit={visit} />}</QueryView>
    </Screen>
  );
}
