import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme, type Tone } from "@/theme";
import { Button, type Action } from "./Button";
import { Text } from "./Text";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

const ICONS: Partial<Record<Tone, LucideIcon>> = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** A tinted banner in the page: an explanation, a warning or a failed save. A danger notice is an alert. */
export function Notice({ message, title, tone = "primary", icon, action }: NoticeProps): ReactNode {
  const { tint, onTint } = useTheme().tones[tone];
  const Icon = icon ?? ICONS[tone] ?? Info;
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <View style={styles.icon}>
        <Icon size={20} color={onTint} />
      </View>
      <View style={styles.texts}>
        {!!title && (
          <Text variant="label" style={{ color: onTint }}>
            {title}
          </Text>
        )}
        <Text style={{ color: onTint }}>{message}</Text>
        {action && <Button {...action} tone={tone} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.field,
  },
  icon: { paddingTop: 1 },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", marginTop: space.sm },
});
