import { isVisitable, type RouteStop, type StopStatus } from "@fieldvisit/shared";
import Plus from "lucide-react-native/icons/plus";
import RouteIcon from "lucide-react-native/icons/route";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PhysicianPicker } from "@/components/physicians/PhysicianPicker";
import { Button, EmptyState, IconButton, ReorderList, Row, toggled } from "@/components/ui";
import { statusLook } from "@/components/visit/presentation";
import { usePhysiciansById } from "@/hooks/physiciansById";

interface StopEditorProps {
  repId: string;
  /** The saved stops, whose statuses follow the representative's day. */
  stops: RouteStop[];
  physicianIds: string[];
  onChange: (physicianIds: string[]) => void;
}

export function StopEditor({ repId, stops, physicianIds, onChange }: StopEditorProps): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const physicians = usePhysiciansById(physicianIds);
  const nameOf = (id: string): string => physicians[id]?.name ?? t("common.loading");
  const statusOf = (id: string): StopStatus => stops.find((stop) => stop.physicianId === id)?.status ?? "planned";
  const detailOf = (id: string): string =>
    [statusOf(id) !== "planned" && statusLook(statusOf(id)).label, physicians[id]?.address].filter(Boolean).join(" · ");
  const close = (): void => setPicking(false);
  return (
    <>
      {physicianIds.length === 0 && (
        <EmptyState icon={RouteIcon} title={t("planning.noStops")} message={t("planning.noStopsHint")} />
      )}
      <ReorderList
        items={physicianIds}
        keyOf={(id) => id}
        labelOf={nameOf}
        toneOf={(id) => statusLook(statusOf(id)).tone}
        onReorder={onChange}
        renderItem={(id) => <Row bare title={nameOf(id)} detail={detailOf(id)} detailLines={2} />}
        renderAction={(id) => (
          <IconButton
            variant="plain"
            icon={X}
            label={t("planning.remove", { name: nameOf(id) })}
            disabled={statusOf(id) !== "planned"}
            onPress={() => onChange(toggled(physicianIds, id))}
          />
        )}
      />
      <Button variant="soft" icon={Plus} label={t("planning.addStops")} onPress={() => setPicking(true)} />
      {picking && (
        <PhysicianPicker
          title={t("planning.addStops")}
          chosenIds={physicianIds}
          canPick={(physician) => isVisitable(physician, repId) && statusOf(physician.id) === "planned"}
          onPick={({ id }) => onChange(toggled(physicianIds, id))}
          onClose={close}
          footer={<Button large label={t("common.done")} onPress={close} />}
        />
      )}
    </>
  );
}
