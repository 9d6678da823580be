import { changedFields, type Payload, type Physician, type PhysicianEdit, physicianPayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import * as z from "zod";
import { useDevice } from "./device";

export type PhysicianForm = UseFormReturn<PhysicianEdit, unknown, Payload<"physician">>;

function valuesOf(stored?: Physician): PhysicianEdit {
  const { name = "", specialty = "", institution = "", address = "", city = "" } = stored ?? {};
  const { phone = "", officeHours = "", lat = null, lng = null, externalId } = stored ?? {};
  return { name, specialty, institution, address, city, phone, officeHours, lat, lng, externalId: externalId ?? "" };
}

/** Submits the op's payload. An edit carries, and is checked on, only what was changed since the form opened. */
export function usePhysicianForm(stored?: Physician): PhysicianForm {
  const { clock } = useDevice();
  const [opened] = useState(() => valuesOf(stored));
  const schema = z
    .custom<PhysicianEdit>()
    .transform((values): z.input<typeof physicianPayload> => ({
      ...(stored ? changedFields(opened, values) : values),
      updatedAt: clock.now().toISOString(),
    }))
    .pipe(physicianPayload);
  return useForm({ resolver: zodResolver(schema), defaultValues: opened, mode: "onTouched" });
}
