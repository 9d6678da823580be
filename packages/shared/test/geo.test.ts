import fc from "fast-check";
import { expect, it } from "vitest";
import { distanceM, isStalePosition, locationOf, type Point } from "../src";

const WGS84 = { radius: 6_378_137, flattening: 1 / 298.257223563 };
const RADIAN = 180 / Math.PI;

/** A short step on the ellipsoid, from its radii of curvature along the meridian and across it. */
function step(from: Point, metres: number, bearing: number): Point {
  const eccentricitySquared = WGS84.flattening * (2 - WGS84.flattening);
  const w = Math.sqrt(1 - eccentricitySquared * Math.sin(from.lat / RADIAN) ** 2);
  const alongMeridian = (WGS84.radius * (1 - eccentricitySquared)) / w ** 3;
  const alongParallel = (WGS84.radius / w) * Math.cos(from.lat / RADIAN);
  return {
    lat: from.lat + ((metres * Math.cos(bearing / RADIAN)) / alongMeridian) * RADIAN,
    lng: from.lng + ((metres * Math.sin(bearing / RADIAN)) / alongParallel) * RADIAN,
  };
}

it("is within 0.6% of the ellipsoid over the distances of a visit", () => {
  const between = (min: number, max: number) => fc.integer({ min, max });
  const place = fc.record({ lat: between(-80, 80), lng: between(-180, 180) });
  const property = fc.property(place, between(1, 1000), between(0, 359), (from, metres, bearing) => {
    expect(Math.abs(distanceM(from, step(from, metres, bearing)) / metres - 1)).toBeLessThan(0.006);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it("takes the short way across the date line", () => {
  expect(distanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222.4, 0);
});

it("takes 0,0 for missing, but not the equator", () => {
  expect(locationOf({ lat: 0, lng: 0 })).toBeNull();
  expect(locationOf({ lat: 0, lng: -78.5 })).toEqual({ lat: 0, lng: -78.5 });
});

it("a position is stale once it is more than 15 minutes old", () => {
  const at = "2027-01-06T09:00:00.000Z";
  expect(isStalePosition(at, Date.parse("2027-01-06T09:15:00Z"))).toBe(false);
  expect(isStalePosition(at, Date.parse("2027-01-06T09:15:01Z"))).toBe(true);
});
