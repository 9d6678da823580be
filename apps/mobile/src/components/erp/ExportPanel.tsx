import { exportKind, exportQuery, EXPORTS_WITH_PERIOD } from "@fieldvisit/shared";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Chips, DateField, Section, SwitchField, Text } from "@/components/ui";
import type { ErpExport } from "@/hooks/erp";

export function ExportPanel({ flow: { choice, change, query } }: { flow: ErpExport }): ReactNode {
  const { t } = useTranslation();
  const kinds = exportKind.options.map((value) => ({ value, label: t(`erp.exports.${value}.name`) }));
  const errorOf = (name: string): string | undefined =>
    exportQuery.safeParse(query).error?.issues.find((issue) => issue.path[0] === name)?.message;
  return (
    <>
      <Section title={t("erp.exportKind")}>
        <Chips label={t("erp.exportKind")} options={kinds} value={choice.kind} onChange={(kind) => change({ kind })} />
      </Section>
      <Card>
        <Text>{t(`erp.exports.${choice.kind}.about`)}</Text>
        {EXPORTS_WITH_PERIOD.includes(choice.kind) && (
          <SwitchField
            label={t("erp.wholeHistory")}
            value={choice.allDates}
            onChange={(allDates) => change({ allDates })}
          />
        )}
        {"from" in query && (
          <>
            <DateField
              label={t("erp.from")}
              value={choice.from}
              error={errorOf("from")}
              onChange={(from) => change({ from })}
            />
            <DateField label={t("erp.to")} value={choice.to} error={errorOf("to")} onChange={(to) => change({ to })} />
          </>
        )}
      </Card>
    </>
  );
}

export function ExportAction({ flow: { query, download }, offline }: { flow: ErpExport; offline: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      large
      icon={Download}
      label={t(download.busy ? "erp.exporting" : "erp.download")}
      busy={download.busy}
      disabled={offline || !exportQuery.safeParse(query).success}
      onPress={download.run}
    />
  );
}
