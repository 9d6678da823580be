import { importKind } from "@fieldvisit/shared";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Upload from "lucide-react-native/icons/upload";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, IconButton, Notice, QueryView, Row, Section, Text } from "@/components/ui";
import type { ErpImport } from "@/hooks/erp";
import { formatNumber } from "@/i18n";
import { ImportCounts } from "./ImportCounts";
import { ImportErrors } from "./ImportErrors";
import { ImportPreview } from "./ImportPreview";
import { KindGuide } from "./KindGuide";

interface ImportProps {
  flow: ErpImport;
  offline: boolean;
}

export function ImportPanel({ flow, offline }: ImportProps): ReactNode {
  const { t } = useTranslation();
  const { kind, upload, preview, save } = flow;

  if (!upload) {
    const kinds = importKind.options.map((value) => ({ value, label: t(`erp.imports.${value}.name`) }));
    return (
      <>
        <Section title={t("erp.importKind")}>
          <Chips label={t("erp.importKind")} options={kinds} value={kind} onChange={flow.setKind} />
        </Section>
        <KindGuide kind={kind} offline={offline} />
        <Text variant="detail" muted centered>
          {t("erp.fileHint")}
        </Text>
      </>
    );
  }
  if (upload.result) {
    return (
      <>
        <Notice tone="success" title={t("erp.imported")} message={t("erp.importedFrom", { name: upload.file.name })} />
        <ImportCounts reply={upload.result} />
        <ImportErrors reply={upload.result} />
      </>
    );
  }
  return (
    <>
      <Row
        icon={FileSpreadsheet}
        title={upload.file.name}
        detail={t(`erp.imports.${kind}.name`)}
        action={!save.busy && <IconButton icon={X} label={t("erp.removeFile")} onPress={flow.clear} />}
      />
      {save.busy ? (
        <Notice title={t("erp.importing")} message={t("erp.patience")} />
      ) : (
        <QueryView query={preview}>{(reply) => <ImportPreview flow={flow} upload={upload} reply={reply} />}</QueryView>
      )}
    </>
  );
}

/** The next step of an import, as the screen's main action. */
export function ImportAction({ flow, offline }: ImportProps): ReactNode {
  const { t } = useTranslation();
  const { upload, preview, choose, save } = flow;
  if (upload?.result) return <Button large label={t("common.done")} onPress={flow.clear} />;
  if (save.busy || preview.isFetching) {
    return <Button large busy label={t(save.busy ? "erp.importing" : "erp.checking")} onPress={save.run} />;
  }
  const { created = 0, updated = 0, errorCount = 0 } = preview.data ?? {};
  const count = created + updated;
  if (count > 0 && (errorCount === 0 || upload?.skipInvalid)) {
    const label = t("erp.import", { count, total: formatNumber(count) });
    return <Button large label={label} disabled={offline} onPress={save.run} />;
  }
  const label = t(upload ? "erp.chooseAnother" : "erp.chooseFile");
  return <Button large icon={Upload} label={label} busy={choose.busy} disabled={offline} onPress={choose.run} />;
}
