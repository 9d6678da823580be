import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LogList } from "@/components/log/LogList";
import { Button, EmptyState, Screen } from "@/components/ui";
import { useMe } from "@/hooks/device";
import { useAppNavigation } from "@/navigation/routes";

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useMe();
  return (
    <Screen
      title={t("sections.Log")}
      scroll={false}
      footer={<Button large icon={Plus} label={t("log.add")} onPress={() => navigation.navigate("LogEntry")} />}
    >
      <LogList
        repId={id}
        empty={<EmptyState icon={NotebookPen} title={t("log.none")} message={t("log.noneHint")} />}
        onOpen={(entryId) => navigation.navigate("LogEntry", { entryId })}
      />
    </Screen>
  );
}
