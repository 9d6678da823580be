import { specialties } from "@fieldvisit/device";
import { matchesSearch } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip, FormText, Inline } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import type { PhysicianForm } from "@/hooks/physicianForm";

const MOST_SUGGESTIONS = 4;

/** Offers the spellings in use as the user types, so that the specialty filter finds the new physician. */
export function SpecialtyField({ form: { control, setValue } }: { form: PhysicianForm }): ReactNode {
  const { t } = useTranslation();
  const typed = useWatch({ control, name: "specialty" })?.trim() ?? "";
  const known = useDeviceQuery(specialties).data ?? [];
  const offered = typed && !known.includes(typed) ? known.filter((name) => matchesSearch(name, typed)) : [];
  return (
    <>
      <FormText control={control} name="specialty" label={t("physicians.fields.specialty")} autoComplete="off" />
      {offered.length > 0 && (
        <Inline>
          {offered.slice(0, MOST_SUGGESTIONS).map((name) => (
            <Chip
              key={name}
              role="button"
              label={name}
              onPress={() => setValue("specialty", name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Inline>
      )}
    </>
  );
}
