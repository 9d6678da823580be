import { likelyDuplicates } from "@fieldvisit/device";
import type { Physician } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PhysicianPicker } from "@/components/physicians/PhysicianPicker";
import { physicianDetail, PhysicianRow } from "@/components/physicians/PhysicianRow";
import { confirm, Section } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDeviceQuery } from "@/hooks/device";
import { useReview } from "@/hooks/physicians";

export function MergeSheet({ duplicate, onClose }: { duplicate: Physician; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const review = useReview();
  const likely = useDeviceQuery(likelyDuplicates, duplicate.id).data ?? [];
  const merge = useCommand(async (target: Physician) => {
    const names = { name: target.name, detail: physicianDetail(target), duplicate: duplicate.name };
    const agreed = await confirm({
      title: t("physicians.approvals.mergeQuestion", names),
      message: t("physicians.approvals.mergeMeaning", names),
      confirmLabel: t("physicians.approvals.merge"),
    });
    if (!agreed) return;
    await review(duplicate, { decision: "merge", mergeInto: target.id });
    onClose();
  });
  const suggestions = (
    <>
      <Section title={t("physicians.approvals.likely")}>
        {likely.map((physician) => (
          <PhysicianRow key={physician.id} physician={physician} tone="warning" onPress={() => merge.run(physician)} />
        ))}
      </Section>
      <Section title={t("physicians.approvals.everyone")} />
    </>
  );
  return (
    <PhysicianPicker
      title={t("physicians.approvals.mergeTitle", { name: duplicate.name })}
      statuses={["approved"]}
      header={likely.length > 0 ? suggestions : undefined}
      onPick={merge.run}
      onClose={onClose}
    />
  );
}
