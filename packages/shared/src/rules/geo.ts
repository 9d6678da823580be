export interface Point {
  lat: number;
  lng: number;
}

export interface Fix extends Point {
  accuracyM: number;
  at: string;
  mocked: boolean;
}

const MEAN_EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance, which is within 0.6% of the distance on the ellipsoid. */
export function distanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** ERPs write 0,0 for a missing location. */
export function locationOf(place: { lat?: number | null; lng?: number | null } | undefined): Point | null {
  const { lat, lng } = place ?? {};
  return lat == null || lng == null || (lat === 0 && lng === 0) ? null : { lat, lng };
}

export const STALE_POSITION_MS = 15 * 60_000;

/** Whether a representative's last position is too old to say where they are. */
export const isStalePosition = (at: string, now: number): boolean => now - Date.parse(at) > STALE_POSITION_MS;
