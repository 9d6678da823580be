import type { Point } from "@fieldvisit/shared";
import Supercluster from "supercluster";
import { formatNumber, i18n } from "@/i18n";
import type { CanvasProps, Pin } from "./pins";

/** What a map shows, in degrees. */
export type Viewport = [west: number, south: number, east: number, north: number];

const MOST_SINGLE_PINS = 25;
const PINS_ACROSS = 7;

/** The pins to draw. Of a crowd, only those in view, and one pin with a count for those that would overlap. */
export function pinsToDraw(
  { pins, joined }: CanvasProps,
  view: Viewport,
  closeIn: (points: Point[]) => void,
): readonly Pin[] {
  if (joined || pins.length <= MOST_SINGLE_PINS) return pins;
  const [west, south, east, north] = view;
  const radius = Math.max(east - west, north - south) / PINS_ACROSS;
  // One zoom level, at which the world is 360 wide, so that the radius is in degrees.
  const index = new Supercluster<{ pin: Pin }>({ maxZoom: 0, extent: 360, radius }).load(
    pins
      .filter((pin) => !pin.raised)
      .map((pin) => ({
        type: "Feature",
        properties: { pin },
        geometry: { type: "Point", coordinates: [pin.point.lng, pin.point.lat] },
      })),
  );
  const inView = index.getClusters(view, 0).map(({ properties, geometry }): Pin => {
    if ("pin" in properties) return properties.pin;
    const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.pin);
    const [lng = 0, lat = 0] = geometry.coordinates;
    const text = formatNumber(members.length);
    return {
      id: `cluster ${properties.cluster_id}`,
      point: { lat, lng },
      text,
      label: i18n.t("map.cluster", { number: text }),
      tone: members.every((pin) => pin.tone === "neutral") ? "neutral" : "primary",
      onPress: () => closeIn(members.map((pin) => pin.point)),
    };
  });
  return [...inView, ...pins.filter((pin) => pin.raised)];
}
