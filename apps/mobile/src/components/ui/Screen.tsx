import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { createContext, use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, makeStyles, space, useIsWide, useTextLength } from "@/theme";
import { FormScroll } from "./FormScroll";
import { IconButton } from "./IconButton";
import { Inline } from "./Stack";
import { Text } from "./Text";

interface ScreenProps {
  /** With no title there is no header. */
  title?: string;
  subtitle?: string;
  /** A pushed screen gets a back button by itself; this replaces what it does, and `null` removes it. */
  onBack?: (() => void) | null;
  /** Icon buttons or pills at the right of the header. */
  actions?: ReactNode;
  /** Stays under the header while the content scrolls: a search field, a segmented control. */
  toolbar?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen, with no margins, and scrolls itself: a `List`, a map. */
  scroll?: boolean;
  /** Widens the column, for a map with a list beside it. */
  spacious?: boolean;
  children?: ReactNode;
  testID?: string;
}

/** What a navigator shows at the foot of a screen, above its main action. It may render nothing. */
export const ScreenAccessory = createContext<ReactNode>(null);

/** False while a navigator draws a new screen's first frame, which holds only the header. */
export const ScreenArrived = createContext(true);

/** True while the visit covers the screen. It follows a frame behind the navigator. */
export const ScreenPaused = createContext(false);

function useStackBack(): (() => void) | undefined {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const state = navigation?.getState();
  const pushed = state?.type === "stack" && state.routes[0]?.key !== route?.key;
  return pushed ? () => navigation?.goBack() : undefined;
}

/** The frame of every screen (navigators set `headerShown: false`): header, safe areas, a 720 column of children 16 apart, and footer. */
export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  toolbar,
  footer,
  scroll = true,
  spacious,
  children,
  testID,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const stackBack = useStackBack();
  const flexBasis = useTextLength(96);
  const wide = useIsWide();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined && !wide;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const back = onBack === undefined ? stackBack : onBack;
  const arrived = use(ScreenArrived);
  const accessory = use(ScreenAccessory);
  const column = [styles.column, spacious && styles.spacious];

  return (
    // Padding on Android too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.ground} testID={testID}>
      <View
        role="main"
        style={[
          styles.fill,
          {
            paddingTop: insets.top + (wide ? space.lg : 0),
            paddingBottom: bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {title !== undefined && (
          <Inline gap="md" style={[column, styles.header]}>
            {back && <IconButton icon={ChevronLeft} label={t("common.back")} onPress={back} />}
            <View style={[styles.titles, { flexBasis }]}>
              <Text variant={back ? "title" : "headline"} role="heading" aria-level={1} numberOfLines={2}>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="detail" muted numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </View>
            {!!actions && <Inline style={styles.actions}>{actions}</Inline>}
          </Inline>
        )}
        {!!toolbar && <View style={[column, styles.bar]}>{toolbar}</View>}
        {scroll && arrived ? (
          <FormScroll style={styles.fill} contentContainerStyle={[column, styles.content]}>
            {children}
          </FormScroll>
        ) : (
          <View style={[column, styles.fill]}>{arrived && children}</View>
        )}
        {arrived && <View style={[column, styles.accessory]}>{accessory}</View>}
        {arrived && !!footer && <View style={[column, styles.bar, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: layout.column + 2 * space.lg, alignSelf: "center" },
  spacious: { maxWidth: 2 * layout.column },
  header: { minHeight: 68, alignContent: "center", paddingHorizontal: space.lg, paddingVertical: space.md },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: { maxWidth: "100%" },
  bar: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
  accessory: { paddingHorizontal: space.lg },
  footer: { paddingTop: space.md },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl, gap: space.lg },
}));
