import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, radius, space, useTextLength, useTheme, type Tone } from "@/theme";
import { useCardStyles } from "./Card";
import { ChoiceMark } from "./ChoiceMark";
import { IconTile } from "./IconTile";
import { Pill, type PillProps } from "./Pill";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RowProps {
  title: string;
  detail?: string;
  /** Cuts a long second line, such as a message's preview. */
  detailLines?: number;
  icon?: LucideIcon | string;
  tone?: Tone;
  pill?: PillProps;
  /** A figure or a time at the right. */
  value?: string;
  /** A control of its own at the right, outside the row's pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio or a checkbox, with a mark that shows `checked`. */
  choice?: "radio" | "checkbox";
  checked?: boolean;
  disabled?: boolean;
  /** With no card of its own, for use inside a card or a sheet. */
  bare?: boolean;
  testID?: string;
}

/** A list row on its own card: icon tile, title, muted second line and pill. It holds no state, so lists can recycle it. */
export function Row({
  title,
  detail,
  detailLines,
  icon,
  tone,
  pill,
  value,
  action,
  onPress,
  choice,
  checked = false,
  disabled,
  bare,
  testID,
}: RowProps): ReactNode {
  const { colors } = useTheme();
  const card = useCardStyles();
  const styles = useStyles();
  const flexBasis = useTextLength(104);
  const mainStyle = [styles.main, !bare && styles.inset];
  const content = (
    <>
      {icon !== undefined && <IconTile icon={icon} tone={disabled ? "neutral" : tone} />}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text variant="label" muted={disabled}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="detail" muted numberOfLines={detailLines}>
              {detail}
            </Text>
          )}
        </View>
        {!!value && <Text variant="label">{value}</Text>}
        {pill && <Pill {...pill} />}
      </View>
      {choice && !disabled && <ChoiceMark choice={choice} checked={checked} />}
      {onPress && !choice && !pill && !action && <ChevronRight size={18} color={colors.outline} />}
    </>
  );
  return (
    <View testID={testID} style={[styles.row, !bare && card.surface, !bare && checked && styles.chosen]}>
      {onPress ? (
        <Touchable
          label={[typeof icon === "string" && icon, title, detail, value, pill?.label].filter(Boolean).join(", ")}
          role={choice}
          aria-checked={choice && checked}
          disabled={disabled}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {!!action && <View style={[styles.action, bare ? styles.bareAction : styles.insetAction]}>{action}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  chosen: { borderColor: tones.primary.ink },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    borderRadius: radius.card,
  },
  inset: { padding: space.md, minHeight: 60 },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  action: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs, maxWidth: "100%" },
  bareAction: { paddingLeft: space.sm },
  insetAction: { paddingRight: space.md, paddingVertical: space.sm },
}));
