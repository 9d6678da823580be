import { IMPORT_COLUMNS, type ImportReply } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Notice, Section, SwitchField } from "@/components/ui";
import type { ErpImport } from "@/hooks/erp";
import { ColumnMatching } from "./ColumnMatching";
import { ImportCounts } from "./ImportCounts";
import { ImportErrors } from "./ImportErrors";
import { ImportSample } from "./ImportSample";
import { ReadingQuestions } from "./ReadingQuestions";

interface ImportPreviewProps {
  flow: ErpImport;
  upload: NonNullable<ErpImport["upload"]>;
  reply: ImportReply;
}

/** What stands between this file and its import, since the errors themselves may be far down the screen. */
function obstacleOf({ kind }: ErpImport, reply: ImportReply): "columns" | "questions" | "errors" | null {
  if (reply.errorCount === 0 || reply.headers.length === 0) return null;
  if (IMPORT_COLUMNS[kind].required.some((column) => !reply.columns[column])) return "columns";
  return reply.unsettled.length > 0 ? "questions" : "errors";
}

export function ImportPreview({ flow, upload, reply }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const reading = { reply, options: upload.options, onChange: flow.setOptions };
  const changes = reply.created + reply.updated;
  const obstacle = obstacleOf(flow, reply);
  return (
    <>
      {obstacle && <Notice tone="warning" message={t(`erp.obstacles.${obstacle}`)} />}
      <ReadingQuestions {...reading} />
      {reply.headers.length > 0 && <ColumnMatching kind={flow.kind} {...reading} />}
      {changes + reply.unchanged > 0 && (
        <Section title={t("erp.preview")}>
          <ImportCounts reply={reply} />
        </Section>
      )}
      {changes + reply.errorCount === 0 && <Notice message={t("erp.nothingToImport")} />}
      {changes > 0 && reply.errorCount > 0 && (
        <Card>
          <SwitchField
            label={t("erp.skipInvalid")}
            hint={t("erp.skipInvalidHint")}
            value={upload.skipInvalid}
            onChange={flow.setSkipInvalid}
          />
        </Card>
      )}
      <ImportErrors reply={reply} />
      <ImportSample kind={flow.kind} sample={reply.sample} />
    </>
  );
}
