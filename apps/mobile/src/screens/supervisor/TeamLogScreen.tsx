import { HISTORY_DAYS } from "@fieldvisit/shared";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LogList } from "@/components/log/LogList";
import { EmptyState, Screen, SelectField } from "@/components/ui";
import { useMe } from "@/hooks/device";
import { useRepOptions } from "@/hooks/options";

export function TeamLogScreen(): ReactNode {
  const { t } = useTranslation();
  const days = HISTORY_DAYS[useMe().role];
  const options = useRepOptions();
  const [repId, setRepId] = useState<string>();
  return (
    <Screen
      title={t("sections.TeamLog")}
      scroll={false}
      toolbar={
        <SelectField
          label={t("log.rep")}
          placeholder={t("log.everyone")}
          options={options}
          value={repId}
          onChange={setRepId}
          onClear={() => setRepId(undefined)}
        />
      }
    >
      <LogList repId={repId} empty={<EmptyState icon={NotebookPen} title={t("log.noTeamEntries", { days })} />} />
    </Screen>
  );
}
