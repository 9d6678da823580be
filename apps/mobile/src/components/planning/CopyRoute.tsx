import { routeOn } from "@fieldvisit/device";
import { isVisitable, routeIdOf, routePayload, shiftDay } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, confirm, FormDate, FormSelect, Sheet, toast } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import { useRepOptions } from "@/hooks/options";
import { formatDay } from "@/i18n";

interface Source {
  repId: string;
  day: string;
  physicianIds: string[];
}

const destination = routePayload.omit({ physicianIds: true });

function CopySheet({ source, onClose }: { source: Source; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(destination),
    defaultValues: { repId: source.repId, date: shiftDay(source.day, 1) },
  });
  const submit = handleSubmit(async ({ repId, date }) => {
    const replaced = await device.read(routeOn, repId, date);
    const question = { title: t("planning.replaceQuestion"), message: t("planning.replaceWarning") };
    if (replaced && !(await confirm({ ...question, confirmLabel: t("planning.replace") }))) return;

    const physicians = await device.read((db) => db.byId("physicians", source.physicianIds));
    const physicianIds = source.physicianIds.filter((id) => {
      const physician = physicians.get(id);
      return physician && isVisitable(physician, repId);
    });
    await device.queue.save("route", replaced?.id ?? routeIdOf(repId, date), { repId, date, physicianIds });
    const count = source.physicianIds.length - physicianIds.length;
    const day = formatDay(date, "weekday");
    if (count > 0) toast(t("planning.copiedWithout", { day, count }), "warning");
    else toast(t("planning.copied", { day }));
    onClose();
  });
  const copy = useCommand(() => submit());
  return (
    <Sheet
      open
      title={t("planning.copyTo")}
      onClose={onClose}
      footer={<Button large label={t("planning.copy")} busy={copy.busy} onPress={copy.run} />}
    >
      <FormSelect control={control} name="repId" label={t("account.roles.rep")} options={useRepOptions()} />
      <FormDate control={control} name="date" label={t("planning.date")} />
    </Sheet>
  );
}

export function CopyRoute(source: Source): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="plain" icon={Copy} label={t("planning.copyTo")} onPress={() => setOpen(true)} />
      {open && <CopySheet source={source} onClose={() => setOpen(false)} />}
    </>
  );
}
