import { SIGNATURE_BOX } from "@fieldvisit/shared";
import { type Dispatch, type ReactNode, type SetStateAction, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "@/components/ui";
import { keepStrokes } from "@/lib/keepStrokes";
import { makeStyles, radius, space } from "@/theme";
import { SIGNATURE_ASPECT, SignatureInk } from "./SignatureInk";

interface SignaturePadProps {
  /** An SVG path in `SIGNATURE_BOX`. */
  path: string;
  onChange: Dispatch<SetStateAction<string>>;
}

const within = (value: number, max: number): number => Math.round(Math.min(max, Math.max(0, value)));

export function SignaturePad({ path, onChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState<number>(SIGNATURE_BOX.width);

  const pen = useMemo(() => {
    const scale = SIGNATURE_BOX.width / width;
    const point = ({ x, y }: { x: number; y: number }): string =>
      `${within(x * scale, SIGNATURE_BOX.width)} ${within(y * scale, SIGNATURE_BOX.height)}`;
    // From the first touch, so that the page does not scroll under the pen. A line of no length draws a dot.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((touch) => onChange((drawn) => `${drawn}M${point(touch)}l0 0`))
      .onUpdate((touch) => onChange((drawn) => `${drawn || `M${point(touch)}`}L${point(touch)}`));
  }, [width, onChange]);

  return (
    <GestureDetector gesture={pen}>
      <View
        ref={keepStrokes}
        accessible
        role="img"
        aria-label={t("visit.signature.pad")}
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width || SIGNATURE_BOX.width)}
        style={styles.pad}
      >
        <View style={styles.rule}>
          <Text variant="caption" muted>
            {t("visit.signature.signHere")}
          </Text>
        </View>
        <SignatureInk path={path} />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pad: {
    aspectRatio: SIGNATURE_ASPECT,
    justifyContent: "flex-end",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  rule: {
    marginHorizontal: space.xl,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
