import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/ui";
import { useRepOptions } from "@/hooks/options";

export function RepFilter({ repId, onChange }: { repId?: string; onChange: (repId?: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t("account.roles.rep")}
      placeholder={t("reports.everyone")}
      options={useRepOptions()}
      value={repId}
      onChange={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}
