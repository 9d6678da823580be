import { locationOf, type Physician, REP_EDITABLE_FIELDS } from "@fieldvisit/shared";
import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SaveFrame } from "@/components/forms/SaveFrame";
import { RefusalNotice } from "@/components/sync/RefusalNotice";
import { Card, confirm, FormText, Notice } from "@/components/ui";
import { useDevice, useMe } from "@/hooks/device";
import { usePhysicianForm } from "@/hooks/physicianForm";
import { useAppNavigation } from "@/navigation/routes";
import { LocationField } from "./LocationField";
import { SpecialtyField } from "./SpecialtyField";

const KEYBOARDS = {
  institution: { autoCapitalize: "words" },
  phone: { inputMode: "tel" },
  address: { autoCapitalize: "words" },
  city: { autoCapitalize: "words" },
  officeHours: {},
  externalId: { autoCapitalize: "none", autoCorrect: false },
} as const;

/** The whole screen that adds a physician or, given `stored`, edits one. */
export function PhysicianEditor({ stored }: { stored?: Physician }): ReactNode {
  // react-hook-form changes `dirtyFields` in place, which React Compiler would not notice.
  "use no memo";
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const device = useDevice();
  const { role } = useMe();
  const [physicianId] = useState(() => stored?.id ?? device.newId());
  const form = usePhysicianForm(stored);
  const { control } = form;
  const { isDirty, dirtyFields } = useFormState({ control });
  const isRep = role === "rep";
  const contactOnly = isRep && stored !== undefined;
  // A position is taken unasked for a rep's new physician, so it must be in sight.
  const locationLeads = isRep && !stored;
  const [locating, setLocating] = useState(locationLeads);
  // A position that arrived by itself is nothing to ask about on leaving.
  const typed = Object.keys(dirtyFields).some((name) => !locationLeads || !["lat", "lng"].includes(name));

  const save = (done: () => void): Promise<void> =>
    form.handleSubmit(async (payload) => {
      const agreed =
        !locating ||
        (await confirm({
          title: t("physicians.location.saveWithout"),
          message: t("physicians.location.saveWithoutHint"),
          confirmLabel: t("physicians.location.saveAnyway"),
        }));
      if (!agreed) return;
      if (!stored || isDirty) await device.queue.save("physician", physicianId, payload);
      done();
    })();
  const onceAdded = {
    savedMessage: t(isRep ? "physicians.form.addedPending" : "physicians.form.added"),
    onSaved: () => navigation.replace("Physician", { physicianId }),
  };

  const text = (name: keyof typeof KEYBOARDS): ReactNode => (
    <FormText
      key={name}
      control={control}
      name={name}
      label={t(`physicians.fields.${name}`)}
      autoComplete="off"
      {...KEYBOARDS[name]}
    />
  );
  const contact = <Card>{REP_EDITABLE_FIELDS.map(text)}</Card>;
  return (
    <SaveFrame
      title={t(stored ? "physicians.edit" : "physicians.add")}
      subtitle={stored?.name}
      dirty={typed}
      onSave={save}
      {...(!stored && onceAdded)}
    >
      <RefusalNotice recordId={physicianId} />
      {contactOnly ? (
        <Notice message={t("physicians.form.fixedFields")} />
      ) : (
        <Card>
          <FormText
            control={control}
            name="name"
            label={t("physicians.fields.name")}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
          <SpecialtyField form={form} />
          {text("institution")}
          {role === "admin" && text("externalId")}
        </Card>
      )}
      {!locationLeads && contact}
      <LocationField
        form={form}
        typable={!isRep}
        locked={isRep && locationOf(stored) !== null && !dirtyFields.lat}
        locating={locating}
        onLocating={setLocating}
      />
      {locationLeads && contact}
    </SaveFrame>
  );
}
