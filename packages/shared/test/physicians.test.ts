import { describe, expect, it } from "vitest";
import {
  changedFields,
  isVisitable,
  matchesSearch,
  newPhysician,
  permittedEdit,
  physicianPayload,
  reviewedPhysician,
} from "../src";
import { id, OFFICE, START } from "./samples";

const payload = (fields: object) => physicianPayload.parse({ updatedAt: START, ...fields });
const rep = { id: id("rep"), role: "rep" } as const;
const added = newPhysician(id("new"), rep, payload({ name: "Dr Example", specialty: "Cardiology", lat: 0, lng: 0 }));
const refusal = (code: string) => expect.objectContaining({ code });

describe("physicians", () => {
  it("are pending when a representative adds them, and visitable by that one alone", () => {
    expect(added).toMatchObject({ status: "pending", lat: null, lng: null });
    expect([isVisitable(added, rep.id), isVisitable(added, id("other"))]).toEqual([true, false]);
  });

  it("take a representative's contact details, and a location only while they have none", () => {
    expect(permittedEdit(added, "rep", payload({ phone: "+57 1", ...OFFICE }))).toEqual({ phone: "+57 1", ...OFFICE });
    const placed = { ...added, ...OFFICE };
    const moved = payload({ lat: 1, lng: 1 });
    expect(() => permittedEdit(placed, "rep", moved)).toThrow(refusal("location_already_set"));
    expect(permittedEdit(placed, "supervisor", moved)).toEqual({ lat: 1, lng: 1 });
    expect(() => permittedEdit(added, "rep", payload({ name: "Dr Other" }))).toThrow(refusal("forbidden"));
  });

  it("change status only by one review", () => {
    expect(() => permittedEdit(added, "admin", payload({ status: "approved" }))).toThrow(refusal("forbidden"));
    const merged = reviewedPhysician(added, { decision: "merge", mergeInto: id("twin") });
    expect(merged).toMatchObject({ status: "rejected", mergedInto: id("twin") });
    expect(isVisitable(merged, rep.id)).toBe(false);
    expect(() => reviewedPhysician(merged, { decision: "approve" })).toThrow(refusal("already_reviewed"));
  });

  it("are found whatever the case, accents or order of the words", () => {
    expect(matchesSearch("José Peña, Bogotá", "BOGOTA pena")).toBe(true);
    expect(matchesSearch("José Peña, Bogotá", "pena cali")).toBe(false);
  });
});

it("an edit carries only what changed, with coordinates as a pair", () => {
  const before = { phone: "1", city: "Cali", lat: 3, lng: -76 };
  expect(changedFields(before, before)).toEqual({});
  expect(changedFields(before, { ...before, phone: "" })).toEqual({ phone: "" });
  expect(changedFields(before, { ...before, lng: -75 })).toEqual({ lat: 3, lng: -75 });
});
