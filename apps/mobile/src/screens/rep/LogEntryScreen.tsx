import { logEntry } from "@fieldvisit/device";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LogForm } from "@/components/log/LogForm";
import { RecordLoader } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

export function LogEntryScreen({ route }: ScreenProps<"LogEntry">): ReactNode {
  const { t } = useTranslation();
  const id = route.params?.entryId;
  const query = useDeviceQuery(logEntry, id ?? "");
  if (!id) return <LogForm />;
  return (
    <RecordLoader query={query} title={t("log.editEntry")} missing={{ icon: NotebookPen, title: t("log.gone") }}>
      {(entry) => <LogForm entry={entry} />}
    </RecordLoader>
  );
}
