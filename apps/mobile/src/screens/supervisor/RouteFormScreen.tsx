import { routeOn } from "@fieldvisit/device";
import { type Route, routeIdOf, routePayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/forms/FormScreen";
import { CopyRoute } from "@/components/planning/CopyRoute";
import { StopEditor } from "@/components/planning/StopEditor";
import { Notice, QueryView, Screen } from "@/components/ui";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { useUsers } from "@/hooks/users";
import { formatDay, translateSentence } from "@/i18n";
import type { ScreenProps } from "@/navigation/routes";

const withStops = routePayload.refine(({ physicianIds }) => physicianIds.length > 0, {
  path: ["physicianIds"],
  error: "Add at least one physician",
});

function RouteForm({ repId, day, saved }: { repId: string; day: string; saved: Route | null }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useDevice();
  const id = saved?.id ?? routeIdOf(repId, day);
  const stops = saved?.stops ?? [];
  const form = useForm({
    resolver: zodResolver(withStops),
    defaultValues: { repId, date: day, physicianIds: stops.map((stop) => stop.physicianId) },
  });
  const { field, fieldState } = useController({ control: form.control, name: "physicianIds" });
  const isDeletable = saved !== null && stops.every((stop) => stop.status === "planned");
  return (
    <FormScreen
      title={useUsers().get(repId)?.name ?? t("sections.Routes")}
      subtitle={formatDay(day, "long")}
      form={form}
      recordId={id}
      onSave={(values) => queue.save("route", id, values)}
      deletion={isDeletable && { question: t("planning.deleteQuestion"), run: () => queue.remove("route", id) }}
    >
      {!!fieldState.error?.message && <Notice tone="danger" message={translateSentence(fieldState.error.message)} />}
      <StopEditor repId={repId} stops={stops} physicianIds={field.value} onChange={field.onChange} />
      {field.value.length > 0 && <CopyRoute repId={repId} day={day} physicianIds={field.value} />}
    </FormScreen>
  );
}

export function RouteFormScreen({ route }: ScreenProps<"RouteForm">): ReactNode {
  const { t } = useTranslation();
  const query = useDeviceQuery(routeOn, route.params.repId, route.params.day);
  if (query.data !== undefined) return <RouteForm {...route.params} saved={query.data} />;
  return (
    <Screen title={t("sections.Routes")}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
