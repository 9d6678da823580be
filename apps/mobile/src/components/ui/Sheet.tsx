import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { use, useDeferredValue, useEffect, useId, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Easing } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, makeStyles, motion, radius, space, ThemeContext, useSystemTheme } from "@/theme";
import { FormScroll } from "./FormScroll";
import { IconButton } from "./IconButton";
import { ModalWindow } from "./ModalWindow";
import { OverlayHost, useIsCovered } from "./OverlayHost";
import { Scrim } from "./Scrim";
import { Text } from "./Text";

interface SheetProps {
  open: boolean;
  title: string;
  /** Asked for by the close button, the scrim, a drag down, Escape, Android's back and leaving the screen. */
  onClose: () => void;
  /** Stays under the title: a search field. */
  toolbar?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** False for a tall sheet whose content scrolls itself: a `List`. */
  scroll?: boolean;
  children: ReactNode;
}

const HANDLE_HEIGHT = 24;
const SLIDE = { duration: motion.normal, easing: Easing.out(Easing.cubic) };

/** A modal bottom sheet, as tall as its content. Children mount only while it is open, and any field works inside. */
export function Sheet({ open, ...panel }: SheetProps): ReactNode {
  return open && <SheetWindow {...panel} />;
}

function SheetWindow(panel: Omit<SheetProps, "open">): ReactNode {
  const theme = useSystemTheme();
  const id = useId();
  // react-native-web takes the dialog role from a covered modal, but leaves its contents exposed.
  const hidden = useIsCovered(id) && Platform.OS === "web";
  // The scrim answers the tap at once; the panel, which costs far more to mount, follows it.
  const ready = useDeferredValue(true, false);
  const navigation = use(NavigationContext);
  // A browser's Back and Forward change the screen under a sheet.
  useEffect(() => navigation?.addListener("blur", panel.onClose), [navigation, panel.onClose]);
  return (
    <ModalWindow aria-label={panel.title} aria-hidden={hidden} onRequestClose={panel.onClose}>
      <ThemeContext value={theme}>
        {/* A browser's focus lands here, and not on a control that is still below the window's edge. */}
        <GestureHandlerRootView tabIndex={-1} onAccessibilityEscape={panel.onClose}>
          <Scrim onPress={panel.onClose} />
          {ready && <Panel {...panel} />}
        </GestureHandlerRootView>
        <OverlayHost sheetId={id} />
      </ThemeContext>
    </ModalWindow>
  );
}

// The library's own background and handle announce themselves as sliders with no value.
const Background = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, useStyles().background]} />
);
const Handle = (): ReactNode => <View style={useStyles().grip} />;

function Panel({ title, onClose, toolbar, footer, scroll = true, children }: Omit<SheetProps, "open">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(useWindowDimensions().height);
  const tallest = room - insets.top - HANDLE_HEIGHT - space.xxl;

  const draggedAway = (): void => {
    onClose();
    // The owner may keep the sheet, to ask about unsaved text.
    sheet.current?.expand();
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={styles.fill}
    >
      <View
        pointerEvents="box-none"
        style={styles.column}
        testID="sheet-frame"
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          enablePanDownToClose
          enableContentPanningGesture={false}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={draggedAway}
        >
          <BottomSheetView>
            <View style={[{ paddingBottom: insets.bottom }, scroll ? { maxHeight: tallest } : { height: tallest }]}>
              <View style={styles.header}>
                <Text variant="title" role="heading" aria-level={2} numberOfLines={4} style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon={X} label={t("common.close")} onPress={onClose} />
              </View>
              {!!toolbar && <View style={styles.bar}>{toolbar}</View>}
              {scroll ? (
                <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
              ) : (
                <View style={styles.fill}>{children}</View>
              )}
              {!!footer && <View style={[styles.bar, styles.footer]}>{footer}</View>}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: layout.column, alignSelf: "center" },
  background: {
    pointerEvents: "none",
    backgroundColor: colors.ground,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
  },
  grip: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.xl,
    paddingRight: space.lg,
    paddingBottom: space.md,
  },
  bar: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.sm },
  footer: { paddingTop: space.sm },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg, gap: space.lg },
}));
