import { HISTORY_DAYS } from "@fieldvisit/shared";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LogList } from "@/components/log/LogList";
import { RepFilter } from "@/components/team/RepFilter";
import { EmptyState, Screen } from "@/components/ui";
import { useMe } from "@/hooks/device";

export function TeamLogScreen(): ReactNode {
  const { t } = useTranslation();
  const days = HISTORY_DAYS[useMe().role];
  const [repId, setRepId] = useState<string>();
  return (
    <Screen title={t("sections.TeamLog")} scroll={false} toolbar={<RepFilter repId={repId} onChange={setRepId} />}>
      <LogList repId={repId} empty={<EmptyState icon={NotebookPen} title={t("log.noTeamEntries", { days })} />} />
    </Screen>
  );
}
