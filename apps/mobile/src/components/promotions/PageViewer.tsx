import type { MaterialCopy } from "@fieldvisit/device";
import { useFocusEffect } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import type { ResumableZoomRefType } from "react-native-zoom-toolkit";
import { IconButton, Inline, Stack, Text } from "@/components/ui";
import { listenForKeys } from "@/lib/keys";
import { space } from "@/theme";
import { isZoomed, ZoomablePage } from "./ZoomablePage";

const ZOOM_STEP = 1.75;
const NUDGE_POINTS = 80;

/** The pages that are on the device, one at a time. Every gesture has a button or a key too. */
export function PageViewer({ title, copy }: { title: string; copy: MaterialCopy }): ReactNode {
  const { t } = useTranslation();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [turnedTo, setTurnedTo] = useState(0);
  const last = copy.files.length - 1;
  const index = Math.min(turnedTo, last);
  const file = copy.files[index];
  const position = { page: index + 1, total: copy.pageCount };

  const turn = (pages: number): void => setTurnedTo((from) => Math.max(0, Math.min(last, from + pages)));
  const zoomBy = (factor: number): void => zoom.current?.zoom(zoom.current.getState().scale * factor);
  const arrow = (right: number, down: number): void => {
    if (!zoom.current || !isZoomed(zoom.current)) return turn(right);
    const { scale, translateX, translateY } = zoom.current.getState();
    const moved = { translateX: translateX - right * NUDGE_POINTS, translateY: translateY - down * NUDGE_POINTS };
    zoom.current.setTransformState({ scale, ...moved }, false);
  };
  useFocusEffect(() =>
    listenForKeys({
      ArrowLeft: () => arrow(-1, 0),
      ArrowRight: () => arrow(1, 0),
      ArrowUp: () => arrow(0, -1),
      ArrowDown: () => arrow(0, 1),
      PageUp: () => turn(-1),
      PageDown: () => turn(1),
      "+": () => zoomBy(ZOOM_STEP),
      "-": () => zoomBy(1 / ZOOM_STEP),
    }),
  );

  return (
    <>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        {frame && !!file && (
          <ZoomablePage
            key={file}
            {...{ file, frame, zoom }}
            label={t("promotions.pageOf", { title, ...position })}
            onTurn={turn}
          />
        )}
      </View>
      <Inline style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          label={t("promotions.previous")}
          disabled={index === 0}
          onPress={() => turn(-1)}
        />
        <IconButton
          icon={ZoomOut}
          variant="plain"
          label={t("promotions.zoomOut")}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <Stack
          role="status"
          aria-live="polite"
          accessible
          aria-label={t("promotions.page", position)}
          style={styles.position}
        >
          <Text variant="label" centered>
            {position.page}/{position.total}
          </Text>
        </Stack>
        <IconButton icon={ZoomIn} variant="plain" label={t("promotions.zoomIn")} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton
          icon={ChevronRight}
          variant="solid"
          label={t("promotions.next")}
          disabled={index === last}
          onPress={() => turn(1)}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "center", overflow: "hidden" },
  controls: {
    flexWrap: "nowrap",
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  position: { flex: 1 },
});
