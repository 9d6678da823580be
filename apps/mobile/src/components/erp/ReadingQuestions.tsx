import type { ImportQuestion, ImportReply } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Section, SelectField } from "@/components/ui";
import type { ReadingOptions } from "@/hooks/erp";

const DATE_ORDERS = ["dmy", "mdy"] as const;
const DECIMAL_MARKS = ["point", "comma"] as const;

interface ReadingQuestionsProps {
  reply: ImportReply;
  options: ReadingOptions;
  onChange: (options: ReadingOptions) => void;
}

/** Asks only what the file leaves open. An answered question stays, so that the answer can be changed. */
export function ReadingQuestions({ reply, options, onChange }: ReadingQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const asks = (question: ImportQuestion): boolean => reply.unsettled.includes(question) || question in options;
  const asksSheet = reply.sheets.length > 1;
  const asksDateOrder = asks("dateOrder");
  const asksDecimalMark = asks("decimalMark");
  if (!asksSheet && !asksDateOrder && !asksDecimalMark) return null;
  return (
    <Section title={t("erp.questions")}>
      <Card>
        {asksSheet && (
          <SelectField
            label={t("erp.sheet")}
            options={reply.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
            value={asks("sheet") ? options.sheet : reply.sheet}
            onChange={(sheet) => onChange({ sheet, columns: undefined })}
          />
        )}
        {asksDateOrder && (
          <SelectField
            label={t("erp.dateOrder.label")}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`erp.dateOrder.${value}`) }))}
            value={options.dateOrder}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        )}
        {asksDecimalMark && (
          <SelectField
            label={t("erp.decimalMark.label")}
            options={DECIMAL_MARKS.map((value) => ({ value, label: t(`erp.decimalMark.${value}`) }))}
            value={options.decimalMark}
            onChange={(decimalMark) => onChange({ decimalMark })}
          />
        )}
      </Card>
    </Section>
  );
}
