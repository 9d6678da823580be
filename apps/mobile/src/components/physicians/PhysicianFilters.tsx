import { specialties } from "@fieldvisit/device";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, Inline, OptionSheet, SearchField } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";

export const NO_FILTERS = { text: "", specialty: "", pendingOnly: false };
export type Filters = typeof NO_FILTERS;

export function PhysicianFilters({
  value,
  onChange,
}: {
  value: Filters;
  onChange: (value: Filters) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const known = useDeviceQuery(specialties).data ?? [];
  const { text, specialty, pendingOnly } = value;
  return (
    <>
      <SearchField label={t("physicians.search")} value={text} onChange={(text) => onChange({ ...value, text })} />
      <Inline>
        <Chip
          role="button"
          icon={ChevronDown}
          label={specialty || t("physicians.fields.specialty")}
          checked={specialty !== ""}
          onPress={() => setChoosing(true)}
        />
        <Chip
          label={t("physicians.pendingOnly")}
          checked={pendingOnly}
          onPress={() => onChange({ ...value, pendingOnly: !pendingOnly })}
        />
      </Inline>
      {choosing && (
        <OptionSheet
          title={t("physicians.fields.specialty")}
          options={[
            { value: "", label: t("physicians.allSpecialties") },
            ...known.map((name) => ({ value: name, label: name })),
          ]}
          chosen={[specialty]}
          onClose={() => setChoosing(false)}
          onPick={(specialty) => {
            setChoosing(false);
            onChange({ ...value, specialty });
          }}
        />
      )}
    </>
  );
}
