import { listObjectives } from "@fieldvisit/device";
import Plus from "lucide-react-native/icons/plus";
import Target from "lucide-react-native/icons/target";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentPill } from "@/components/sync/recordState";
import { RepFilter } from "@/components/team/RepFilter";
import { Button, EmptyState, List, QueryView, Row, Screen } from "@/components/ui";
import { useDevicePages } from "@/hooks/pages";
import { useUsers } from "@/hooks/users";
import { formatNumber, formatPeriod } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

export function ObjectivesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const users = useUsers();
  const unsentPill = useUnsentPill();
  const [repId, setRepId] = useState<string>();
  const { query, more } = useDevicePages(listObjectives, { repId });
  return (
    <Screen
      title={t("sections.Objectives")}
      scroll={false}
      toolbar={<RepFilter repId={repId} onChange={setRepId} />}
      footer={
        <Button
          large
          icon={Plus}
          label={t("admin.objectives.add")}
          onPress={() => navigation.navigate("ObjectiveForm")}
        />
      }
    >
      <QueryView
        inset
        query={query}
        empty={<EmptyState icon={Target} title={t("admin.objectives.none")} message={t("admin.objectives.noneHint")} />}
      >
        {(objectives) => (
          <List
            data={objectives}
            keyExtractor={({ id }) => id}
            onEndReached={more}
            renderItem={({ item }) => (
              <Row
                icon={Target}
                title={users.get(item.repId)?.name ?? ""}
                detail={`${t(`reports.metrics.${item.metric}`)} · ${formatPeriod(item.periodStart, item.periodEnd)}`}
                value={formatNumber(item.target)}
                pill={unsentPill(item.id)}
                onPress={() => navigation.navigate("ObjectiveForm", { objectiveId: item.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
