import { distanceM, type Point } from "@fieldvisit/shared";
import type { Tone } from "@/theme";

export interface Pin {
  id: string;
  point: Point;
  /** A number or initials. */
  text: string;
  /** Spoken, and shown as a tooltip. */
  label: string;
  tone: Tone;
  /** A word or a time under the pin. */
  caption?: string;
  /** Drawn over its neighbours. */
  raised?: boolean;
  onPress: () => void;
}

/** What the phone's map and the browser's both take. */
export interface CanvasProps {
  label: string;
  pins: readonly Pin[];
  /** Joins the pins, in their order. */
  joined?: boolean;
  position?: Point | null;
  /** The id of a pin to close in on. Otherwise all are in view. */
  focus?: string;
  tileUrl: string | null;
  online: boolean;
  /** There is no map to draw under the pins until the connection is back. */
  onBlank: () => void;
}

const SAME_TOWN_M = 30_000;

export const isNearAny = (pins: readonly Pin[], point: Point): boolean =>
  pins.some((pin) => distanceM(pin.point, point) <= SAME_TOWN_M);

/** The points to keep in view. `key` changes only when they are other points, so a refresh never undoes the user's panning. */
export function framing({ pins, position, focus }: CanvasProps): { points: Point[]; key: string } {
  const focused = pins.find((pin) => pin.id === focus);
  if (focused) return { points: [focused.point], key: `focus ${focused.id}` };
  const user = position && isNearAny(pins, position) ? [position] : [];
  return {
    points: [...pins.map((pin) => pin.point), ...user],
    key: [user.length, ...pins.map((pin) => pin.id).sort()].join(),
  };
}
