import { derivedId, type PayloadInput, type Visit, type VisitFacts, visitFromPayload, visitPayload } from "../src";

export const id = (name: string) => derivedId("test", name);
export const OFFICE = { lat: 4.6533, lng: -74.0836 };
export const START = "2030-03-04T15:00:00.000Z";
export const afterStart = (ms: number) => new Date(Date.parse(START) + ms).toISOString();
export const line = (name: string, qty: number, lot = "lot") => ({ id: id(name), stockLotId: id(lot), qty });

export const completed = (changes: object = {}) =>
  ({
    status: "completed",
    physicianId: id("physician"),
    localDate: "2030-03-04",
    startedAt: START,
    endedAt: afterStart(180_000),
    startLat: OFFICE.lat,
    startLng: OFFICE.lng,
    accuracyM: 12,
    fixAt: START,
    outcome: "interested",
    ...changes,
  }) as PayloadInput<"visit">;

export const visitOf = (changes: object = {}, facts: Partial<VisitFacts> = {}): Visit =>
  visitFromPayload(id("visit"), id("rep"), visitPayload.parse(completed(changes)), {
    physician: OFFICE,
    needsSignature: () => false,
    ...facts,
  });
