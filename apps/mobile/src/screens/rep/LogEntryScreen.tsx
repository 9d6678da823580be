import { logEntry } from "@fieldvisit/device";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LogForm } from "@/components/log/LogForm";
import { EmptyState, QueryView, Screen } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

function StoredEntry({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDeviceQuery(logEntry, id);
  // The form outlives the record, so that a deletion elsewhere does not take what is being typed.
  const [opened, setOpened] = useState(query.data);
  if (query.data && query.data !== opened) setOpened(query.data);
  if (opened) return <LogForm entry={opened} />;
  return (
    <Screen title={t("log.editEntry")}>
      <QueryView query={query} empty={<EmptyState icon={NotebookPen} title={t("log.gone")} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function LogEntryScreen({ route }: ScreenProps<"LogEntry">): ReactNode {
  const id = route.params?.entryId;
  return id ? <StoredEntry id={id} /> : <LogForm />;
}
