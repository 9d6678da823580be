import {
  IMPORT_COLUMNS,
  type ImportColumn,
  importColumnsOf,
  type ImportKind,
  type ImportReply,
} from "@fieldvisit/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Section, SelectField } from "@/components/ui";
import type { ReadingOptions } from "@/hooks/erp";

interface ColumnMatchingProps {
  kind: ImportKind;
  reply: ImportReply;
  options: ReadingOptions;
  onChange: (options: ReadingOptions) => void;
}

/** Which of the file's headers each of our columns is read from. It opens by itself when one that is needed is missing. */
export function ColumnMatching({ kind, reply, options, onChange }: ColumnMatchingProps): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  const columns = importColumnsOf(kind);
  const required: readonly ImportColumn[] = IMPORT_COLUMNS[kind].required;
  const open = opened || options.columns !== undefined || required.some((column) => !reply.columns[column]);
  const headers = reply.headers.map((header) => ({ value: header, label: header }));
  const match = (column: ImportColumn, header: string): void =>
    onChange({ columns: { ...options.columns, [column]: header } });
  return (
    <Section
      title={t("erp.matching")}
      note={t("erp.matched", { matched: Object.keys(reply.columns).length, total: columns.length })}
    >
      {open ? (
        <Card>
          {columns.map((column) => (
            <SelectField
              key={column}
              label={t(`erp.columns.${column}`)}
              placeholder={t(required.includes(column) ? "erp.chooseHeader" : "erp.notImported")}
              options={headers}
              value={options.columns?.[column] ?? reply.columns[column]}
              onChange={(header) => match(column, header)}
              onClear={required.includes(column) ? undefined : () => match(column, "")}
            />
          ))}
        </Card>
      ) : (
        <Button variant="soft" label={t("erp.matchColumns")} onPress={() => setOpened(true)} />
      )}
    </Section>
  );
}
