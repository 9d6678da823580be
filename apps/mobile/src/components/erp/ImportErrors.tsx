import type { ImportColumn, ImportReply } from "@fieldvisit/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Section, Stack, Text } from "@/components/ui";
import { formatNumber, translateSentence } from "@/i18n";

const SHOWN_AT_FIRST = 10;
const SHOWN_PER_PRESS = 50;

/** Each error under its row number and the file's own header, which is how it is found in a spreadsheet. */
export function ImportErrors({ reply: { errors, errorCount, columns } }: { reply: ImportReply }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (errors.length === 0) return null;
  const shown = errors.slice(0, limit);
  const total = formatNumber(errorCount);
  return (
    <Section
      title={t("erp.errors")}
      note={shown.length < errorCount ? t("erp.firstOf", { shown: formatNumber(shown.length), total }) : total}
    >
      <Card divided>
        {shown.map(({ row, column, message }, index) => (
          <Stack key={index} gap="xs">
            <Text variant="label" tone="danger">
              {column
                ? t("erp.cell", { row, column: columns[column] ?? t(`erp.columns.${column as ImportColumn}`) })
                : t("erp.row", { row })}
            </Text>
            <Text>{translateSentence(message)}</Text>
          </Stack>
        ))}
      </Card>
      {shown.length < errors.length && (
        <Button variant="plain" label={t("erp.showMore")} onPress={() => setLimit(limit + SHOWN_PER_PRESS)} />
      )}
    </Section>
  );
}
