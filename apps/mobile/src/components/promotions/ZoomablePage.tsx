import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from "react-native-zoom-toolkit";
import { EmptyState } from "@/components/ui";
import { usePageImage } from "@/hooks/materials";
import { motion } from "@/theme";

const MAX_ZOOM = 3;
const SWIPE_POINTS = 48;

export const isZoomed = (zoom: ResumableZoomRefType | null): boolean => (zoom?.getState().scale ?? 1) > 1.01;

interface ZoomablePageProps {
  file: string;
  label: string;
  frame: { width: number; height: number };
  zoom: RefObject<ResumableZoomRefType | null>;
  onTurn: (pages: 1 | -1) => void;
}

/** One page, fitted to the frame. Pinch and double tap zoom it; a drag moves it when zoomed, and otherwise turns it. */
export function ZoomablePage({ file, label, frame, zoom, onTurn }: ZoomablePageProps): ReactNode {
  const { t } = useTranslation();
  const { image, failed } = usePageImage(file);
  if (failed) {
    return <EmptyState icon={ImageOff} title={t("promotions.pageFailed")} message={t("promotions.pageFailedHint")} />;
  }
  if (!image) return null;
  return (
    <Animated.View entering={FadeIn.duration(motion.quick)} style={styles.fill}>
      <ResumableZoom
        ref={zoom}
        extendGestures
        maxScale={MAX_ZOOM}
        panMode="friction"
        onPanEnd={({ translationX, translationY }) => {
          const swiped = Math.abs(translationX) > Math.max(SWIPE_POINTS, Math.abs(translationY));
          if (swiped && !isZoomed(zoom.current)) onTurn(translationX < 0 ? 1 : -1);
        }}
      >
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri: image.uri }}
          // Android would otherwise decode it at the size shown, and a zoom would blur it.
          resizeMethod="scale"
          style={fitContainer(image.aspectRatio, frame)}
        />
      </ResumableZoom>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
