import CloudOff from "lucide-react-native/icons/cloud-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ExportAction, ExportPanel } from "@/components/erp/ExportPanel";
import { ImportAction, ImportPanel } from "@/components/erp/ImportPanel";
import { Notice, Screen, Segmented } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useErpExport, useErpImport } from "@/hooks/erp";
import { useIsOnline } from "@/hooks/sync";

const VIEWS = ["import", "export"] as const;

export function IntegrationScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useDevice();
  const offline = !useIsOnline();
  const [view, setView] = useState<(typeof VIEWS)[number]>("import");
  const importing = useErpImport();
  const exporting = useErpExport();
  const title = t("sections.Integration");
  const views = VIEWS.map((value) => ({ value, label: t(`erp.views.${value}`) }));
  return (
    <Screen
      title={title}
      toolbar={<Segmented label={title} options={views} value={view} onChange={setView} />}
      footer={
        view === "import" ? (
          <ImportAction flow={importing} offline={offline} />
        ) : (
          <ExportAction flow={exporting} offline={offline} />
        )
      }
    >
      {offline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t("erp.offlineTitle")}
          message={t("erp.offline")}
          action={{ label: t("common.retry"), onPress: () => sync.wake() }}
        />
      )}
      {view === "import" ? <ImportPanel flow={importing} offline={offline} /> : <ExportPanel flow={exporting} />}
    </Screen>
  );
}
