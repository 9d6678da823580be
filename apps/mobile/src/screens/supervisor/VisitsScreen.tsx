import { visitListReply } from "@fieldvisit/shared";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useTeamFilters } from "@/components/team/TeamFilters";
import { EmptyState, List, QueryView, Screen, Segmented } from "@/components/ui";
import { VisitRow } from "@/components/visit/VisitRow";
import { usePhysiciansById } from "@/hooks/physiciansById";
import { useServerPages } from "@/hooks/serverPages";
import { useUsers } from "@/hooks/users";

const TABS = ["all", "flagged"] as const;

export function VisitsScreen(): ReactNode {
  const { t } = useTranslation();
  const users = useUsers();
  const { filter, fields } = useTeamFilters();
  const [tab, setTab] = useState<(typeof TABS)[number]>("all");
  const flagged = tab === "flagged" || undefined;
  const { query, more } = useServerPages("/visits", visitListReply, { ...filter, flagged }, (page) => page.visits);
  const physicians = usePhysiciansById(query.data?.map((visit) => visit.physicianId) ?? []);
  const title = t("sections.Visits");
  const options = TABS.map((value) => ({ value, label: t(`reports.visitTabs.${value}`) }));
  return (
    <Screen
      title={title}
      scroll={false}
      toolbar={
        <>
          {fields}
          <Segmented label={title} options={options} value={tab} onChange={setTab} />
        </>
      }
    >
      <QueryView
        inset
        query={query}
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t(flagged ? "reports.noFlagged" : "reports.noVisits")}
            message={t("reports.widenFilter")}
          />
        }
      >
        {(visits) => (
          <List
            data={visits}
            keyExtractor={({ id }) => id}
            onEndReached={more}
            renderItem={({ item }) => (
              <VisitRow visit={item} title={physicians[item.physicianId]?.name} repName={users.get(item.repId)?.name} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
