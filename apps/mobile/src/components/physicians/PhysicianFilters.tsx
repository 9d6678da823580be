import { specialties } from "@fieldvisit/device";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, Inline, OptionSheet, SearchField } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";

export const NO_FILTERS = { text: "", specialty: "", pendingOnly: false };
export type Filters = typeof NO_FILTERS;

// On its own, so that the whole directory is scanned for specialties only when they are asked for.
function SpecialtySheet({
  chosen,
  ...sheet
}: {
  chosen: string;
  onPick: (specialty: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const known = useDeviceQuery(specialties).data;
  if (!known) return null;
  const options = [
    { value: "", label: t("physicians.allSpecialties") },
    ...known.map((name) => ({ value: name, label: name })),
  ];
  return <OptionSheet {...sheet} title={t("physicians.fields.specialty")} options={options} chosen={[chosen]} />;
}

export function PhysicianFilters({
  value,
  onChange,
}: {
  value: Filters;
  onChange: (value: Filters) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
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
        <SpecialtySheet
          chosen={specialty}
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
