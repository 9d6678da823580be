import { importColumnsOf, type ImportKind, type ImportReply } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Inline, Pill, Section, Stack, Text } from "@/components/ui";

/** The first rows as the server understood them, which shows a wrong column or date order at a glance. */
export function ImportSample({ kind, sample }: { kind: ImportKind; sample: ImportReply["sample"] }): ReactNode {
  const { t } = useTranslation();
  if (sample.length === 0) return null;
  const describe = (values: (typeof sample)[number]["values"]): string =>
    importColumnsOf(kind)
      .flatMap((column) => {
        const value = values[column];
        if (value === undefined) return [];
        const shown = typeof value === "boolean" ? t(value ? "erp.yes" : "erp.no") : value;
        return `${t(`erp.columns.${column}`)}: ${shown}`;
      })
      .join(" · ");
  return (
    <Section title={t("erp.sample")}>
      <Card divided>
        {sample.map(({ row, action, values }) => (
          <Stack key={row} gap="xs">
            <Inline spread>
              <Text variant="label">{t("erp.row", { row })}</Text>
              <Pill label={t(`erp.actions.${action}`)} tone={action === "create" ? "success" : "primary"} />
            </Inline>
            <Text variant="detail" muted>
              {describe(values)}
            </Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
