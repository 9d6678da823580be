import { firstRefused } from "@fieldvisit/device";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { translateSentence } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { space } from "@/theme";
import { correctionRouteOf } from "./correctionRoute";

/** Says why a change has been undone. It heads a `<Screen scroll={false}>`. */
export function RefusedBanner({ entity }: { entity: "stockMovement" | "physicianReview" }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { queue } = useDevice();
  const op = useDeviceQuery(firstRefused, entity).data;
  const discard = useCommand((opId: string) => queue.discard(opId));
  if (!op) return null;
  const destination = correctionRouteOf(op);
  return (
    <View style={styles.inset}>
      <Notice
        tone="danger"
        title={t(`sync.undone.${entity}`, { subject: op.subject ?? "" })}
        message={translateSentence(op.error ?? "")}
        action={
          destination
            ? { label: t("correction.refused.putRight"), onPress: () => navigation.navigate(destination) }
            : { label: t("sync.discard"), onPress: () => discard.run(op.id) }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
