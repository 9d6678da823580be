import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { haptics } from "@/lib/haptics";
import { makeStyles, space, useTextLength, useTheme, type Tone } from "@/theme";
import { useCardStyles } from "./Card";
import { IconButton } from "./IconButton";
import { IconTile } from "./IconTile";

interface ReorderListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Names the item in its buttons' spoken labels. */
  labelOf: (item: Item) => string;
  /** The colour of the item's number. */
  toneOf?: (item: Item) => Tone;
  /** What stands between the number and the buttons: a `<Row bare>` with no icon. */
  renderItem: (item: Item) => ReactNode;
  /** An icon button after the arrows. */
  renderAction?: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
}

const GAP = space.sm;

/** A row dragged by `distance` takes the place of each neighbour that it covers by half. */
function landingIndex(heights: readonly number[], from: number, distance: number): number {
  const step = distance < 0 ? -1 : 1;
  let [index, left] = [from, Math.abs(distance)];
  for (let next = heights[index + step]; next !== undefined && left > next / 2; next = heights[index + step]) {
    index += step;
    left -= next;
  }
  return index;
}

/** Numbered cards that are reordered by dragging the number, or by buttons. For a short list in a scrolling `Screen`. */
export function ReorderList<Item>({
  items,
  keyOf,
  labelOf,
  toneOf,
  renderItem,
  renderAction,
  onReorder,
}: ReorderListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = useTextLength(120);
  const heightByKey = useRef(new Map<string, number>());
  const [drag, setDrag] = useState<{ from: number; to: number; height: number } | null>(null);

  const heights = (): number[] => items.map((item) => (heightByKey.current.get(keyOf(item)) ?? 0) + GAP);

  function move(item: Item, to: number): void {
    if (items[to] === item) return;
    const reordered = items.filter((other) => other !== item);
    reordered.splice(to, 0, item);
    onReorder(reordered);
    AccessibilityInfo.announceForAccessibility(t("kit.moved", { label: labelOf(item), position: to + 1 }));
  }

  function shiftOf(index: number): number {
    if (!drag) return 0;
    if (index > drag.from && index <= drag.to) return -drag.height;
    return index < drag.from && index >= drag.to ? drag.height : 0;
  }

  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <MovableCard
          key={keyOf(item)}
          position={index + 1}
          tone={toneOf?.(item)}
          lifted={drag?.from === index}
          shift={shiftOf(index)}
          onHeight={(height) => heightByKey.current.set(keyOf(item), height)}
          onDrag={(distance) => {
            const to = landingIndex(heights(), index, distance);
            if (to !== drag?.to) setDrag({ from: index, to, height: heights()[index] ?? 0 });
          }}
          onDrop={(distance) => {
            setDrag(null);
            move(item, landingIndex(heights(), index, distance));
          }}
        >
          <View style={[styles.content, { flexBasis }]}>{renderItem(item)}</View>
          <View style={styles.buttons}>
            <IconButton
              variant="plain"
              icon={ChevronUp}
              label={t("kit.moveUp", { label: labelOf(item) })}
              disabled={index === 0}
              onPress={() => move(item, index - 1)}
            />
            <IconButton
              variant="plain"
              icon={ChevronDown}
              label={t("kit.moveDown", { label: labelOf(item) })}
              disabled={index === items.length - 1}
              onPress={() => move(item, index + 1)}
            />
            {renderAction?.(item)}
          </View>
        </MovableCard>
      ))}
    </View>
  );
}

interface MovableCardProps {
  position: number;
  tone: Tone | undefined;
  lifted: boolean;
  /** How far it steps aside for the card that is being dragged. */
  shift: number;
  onHeight: (height: number) => void;
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
  children: ReactNode;
}

function MovableCard({
  position,
  tone,
  lifted,
  shift,
  onHeight,
  onDrag,
  onDrop,
  children,
}: MovableCardProps): ReactNode {
  const { colors } = useTheme();
  const card = useCardStyles();
  const styles = useStyles();
  const dragged = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    // Sooner than the scroll view, which would otherwise take the gesture.
    .minDistance(2)
    .onStart(haptics.tap)
    .onUpdate(({ translationY }) => {
      dragged.set(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, finished) => {
      dragged.set(0);
      onDrop(finished ? translationY : 0);
    });

  return (
    <View
      role="listitem"
      onLayout={(event) => onHeight(event.nativeEvent.layout.height)}
      style={{ zIndex: lifted ? 1 : 0, transform: [{ translateY: shift }] }}
    >
      <Animated.View style={follow}>
        <View style={[card.surface, styles.card, lifted && styles.lifted]}>
          <GestureDetector gesture={pan}>
            <View collapsable={false} testID="drag-handle" style={styles.handle}>
              <GripVertical size={16} color={colors.outline} />
              <IconTile icon={String(position)} tone={tone} />
            </View>
          </GestureDetector>
          <View style={styles.rest}>{children}</View>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ shadows, tones }) => ({
  list: { gap: GAP },
  card: { flexDirection: "row" },
  lifted: { borderColor: tones.primary.ink, boxShadow: shadows.raised },
  handle: { flexDirection: "row", alignItems: "center", paddingLeft: 2, paddingRight: space.md, cursor: "pointer" },
  rest: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  content: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md },
  buttons: { flexDirection: "row" },
}));
