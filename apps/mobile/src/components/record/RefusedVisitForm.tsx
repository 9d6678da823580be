import { amendRefusedVisit, physicianCard, voidsSignature } from "@fieldvisit/device";
import { isVisitable } from "@fieldvisit/shared";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PhysicianPicker } from "@/components/physicians/PhysicianPicker";
import { Card, Notice, PickerField, Section } from "@/components/ui";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { RefusedFrame, type RefusedOp } from "./RefusedFrame";
import { SampleLinesEditor } from "./SampleLinesEditor";

/** The server refuses a visit for its physician or its samples, so those are what can be changed. */
export function RefusedVisitForm({ op }: { op: RefusedOp<"visit"> }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { payload } = op;
  const [recorded] = useState({ physicianId: payload.physicianId, deliveries: payload.deliveries });
  const [amendment, setAmendment] = useState(recorded);
  const [picking, setPicking] = useState(false);
  const card = useDeviceQuery(physicianCard, amendment.physicianId).data;
  return (
    <RefusedFrame
      op={op}
      dirty={amendment !== recorded}
      onSave={(done) => amendRefusedVisit(device, op, amendment).then(done)}
    >
      <Card>
        <PickerField
          label={t("correction.refused.physician")}
          icon={ChevronDown}
          shown={card === null ? t("visitDetail.unknownPhysician") : (card?.physician.name ?? "")}
          onPress={() => setPicking(true)}
        />
      </Card>
      {payload.status === "completed" && payload.outcome !== "absent" && (
        <Section title={t("visitDetail.samples")}>
          <SampleLinesEditor
            recorded={recorded.deliveries}
            value={amendment.deliveries}
            day={payload.localDate}
            onChange={(deliveries) => setAmendment({ ...amendment, deliveries })}
          />
        </Section>
      )}
      {voidsSignature(payload, amendment) && <Notice tone="warning" message={t("correction.refused.voidsSignature")} />}
      {picking && (
        <PhysicianPicker
          title={t("correction.refused.physician")}
          canPick={(physician) => isVisitable(physician, device.userId)}
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setAmendment({ ...amendment, physicianId: id });
            setPicking(false);
          }}
        />
      )}
    </RefusedFrame>
  );
}
