import { likelyDuplicates } from "@fieldvisit/device";
import { locationOf, type Physician } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PhysicianRow } from "@/components/physicians/PhysicianRow";
import { Button, Card, Inline, Notice, Text } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { useAppNavigation } from "@/navigation/routes";
import { space } from "@/theme";

interface ApprovalCardProps {
  physician: Physician;
  addedBy: string | undefined;
  busy: boolean;
  onApprove: () => void;
  onReject: () => void;
  onMerge: () => void;
}

export function ApprovalCard({ physician, addedBy, busy, onApprove, onReject, onMerge }: ApprovalCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, name, address, phone } = physician;
  const likeliest = useDeviceQuery(likelyDuplicates, id).data?.[0];
  const facts = [
    addedBy && t("physicians.approvals.addedBy", { name: addedBy }),
    address,
    phone,
    !locationOf(physician) && t("physicians.location.none"),
  ];
  const named = (decision: "approve" | "reject" | "merge"): { label: string; spokenLabel: string } => {
    const label = t(`physicians.approvals.${decision}`);
    return { label, spokenLabel: t("physicians.approvals.about", { action: label, name }) };
  };
  return (
    <Card>
      <PhysicianRow bare physician={physician} onPress={() => navigation.navigate("Physician", { physicianId: id })} />
      <Text variant="detail" muted>
        {facts.filter(Boolean).join(" · ")}
      </Text>
      {likeliest && <Notice tone="warning" message={t("physicians.approvals.duplicateOf", { name: likeliest.name })} />}
      <Inline>
        <Button {...named("reject")} variant="soft" tone="danger" style={styles.button} onPress={onReject} />
        <Button {...named("merge")} variant="soft" style={styles.button} onPress={onMerge} />
        <Button {...named("approve")} disabled={busy} style={styles.button} onPress={onApprove} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.md } });
