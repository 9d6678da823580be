import { matchesSearch, type User } from "@fieldvisit/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "@/components/ui";

const LONGEST_UNSEARCHED = 12;

/** A search of `count` representatives. A team that is short enough to scan has no field. */
export function useRepSearch(count = 0): { field: ReactNode; matches: (rep: User) => boolean } {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const wanted = count > LONGEST_UNSEARCHED || text !== "";
  return {
    field: wanted && <SearchField label={t("reports.searchReps")} value={text} onChange={setText} />,
    matches: ({ name, territory }) => text === "" || matchesSearch(`${name} ${territory}`, text),
  };
}
