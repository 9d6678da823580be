import { IMPORT_COLUMNS, type ImportColumn, type ImportKind } from "@fieldvisit/shared";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Inline, Pill, Stack, Text } from "@/components/ui";
import { useTemplateDownload } from "@/hooks/erp";
import type { Tone } from "@/theme";

function ColumnNames({ title, names, tone }: { title: string; names: readonly ImportColumn[]; tone: Tone }): ReactNode {
  if (names.length === 0) return null;
  return (
    <Stack gap="xs">
      <Text variant="caption" muted>
        {title}
      </Text>
      <Inline gap="xs">
        {names.map((name) => (
          <Pill key={name} label={name} tone={tone} />
        ))}
      </Inline>
    </Stack>
  );
}

/** What a kind of file does, the headers that it takes, and its template. */
export function KindGuide({ kind, offline }: { kind: ImportKind; offline: boolean }): ReactNode {
  const { t } = useTranslation();
  const template = useTemplateDownload();
  return (
    <Card>
      <Text>{t(`erp.imports.${kind}.about`)}</Text>
      <ColumnNames title={t("erp.requiredColumns")} names={IMPORT_COLUMNS[kind].required} tone="primary" />
      <ColumnNames title={t("erp.optionalColumns")} names={IMPORT_COLUMNS[kind].optional} tone="neutral" />
      <Button
        variant="soft"
        icon={Download}
        label={t("erp.template")}
        busy={template.busy}
        disabled={offline}
        onPress={() => template.run(kind)}
      />
    </Card>
  );
}
