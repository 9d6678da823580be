import { firstRefusedMovement } from "@fieldvisit/device";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { translateSentence } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { space } from "@/theme";

/** Says why an allocation or an adjustment is missing from the figures. It heads a `<Screen scroll={false}>`. */
export function RefusedMovement(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const op = useDeviceQuery(firstRefusedMovement).data;
  if (!op) return null;
  return (
    <View style={styles.inset}>
      <Notice
        tone="danger"
        title={t("admin.stock.refused", { lot: op.subject ?? "" })}
        message={translateSentence(op.error ?? "")}
        action={{
          label: t("correction.refused.putRight"),
          onPress: () => navigation.navigate("RefusedRecord", { opId: op.id }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
