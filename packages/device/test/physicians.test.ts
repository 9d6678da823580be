import { randomUUID } from "node:crypto";
import { newPhysician, type Physician, type Role } from "@fieldvisit/shared";
import { describe, expect, it } from "vitest";
import {
  activeReps,
  likelyDuplicates,
  pendingPhysicianCount,
  physicianCard,
  type Query,
  specialties,
  stockByProduct,
  unitsByProduct,
} from "../src";
import { migrate } from "../src/store/migrations";
import { Store } from "../src/store/Store";
import type { Writer } from "../src/store/Writer";
import { openSqlite } from "./support";

const physician = (name: string, fields: Partial<Physician> = {}): Physician => ({
  ...newPhysician(randomUUID(), { id: "me", role: "admin" }, { name, specialty: "Cardiology", updatedAt: "" }),
  ...fields,
});

async function storeWith(fill: (db: Writer) => Promise<void>) {
  const sql = openSqlite();
  await migrate(sql);
  const store = new Store(sql, "me");
  await store.write(fill);
  return <Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args) =>
    store.read((db) => query(db, ...args));
}
const holding = (...physicians: Physician[]) => storeWith((db) => db.put("physicians", physicians));
const names = (records: { name: string }[]) => records.map((record) => record.name);

describe("likely duplicates", () => {
  it("hold the same name, or part of it with the same phone, and the closest match leads", async () => {
    const added = physician("Dra. Ana Peña", { status: "pending", phone: "601 555 0101", lat: 4.6, lng: -74 });
    const read = await holding(
      added,
      physician("Ana Maria PENA", { specialty: "Neurology" }),
      physician("Peña, Ana", { phone: "+57 6015550101", lat: 4.6, lng: -74 }),
      physician("A. Peña Rojas", { phone: "555 0101", specialty: "Urology" }),
      physician("Dra. Ana Torres", { lat: 4.6, lng: -74 }),
      physician("Luis Colleague", { phone: "601 555 0101" }),
      physician("Mariana Peñaloza"),
      physician("Ana Peña", { status: "pending" }),
      physician("Ana Peña", { status: "rejected" }),
    );
    expect(names(await read(likelyDuplicates, added.id))).toEqual(["Peña, Ana", "A. Peña Rojas", "Ana Maria PENA"]);
  });

  it("are found among hundreds who share two words of the name", async () => {
    const added = physician("Ana Duarte Rojas", { status: "pending", phone: "555 0101" });
    const relatives = Array.from({ length: 300 }, () => physician("Abel Duarte Rojas"));
    const likely = [physician("Zoe Duarte Rojas", { phone: "5550101" }), physician("Rojas, Ana")];
    const read = await holding(added, ...relatives, ...likely);
    expect(await read(likelyDuplicates, added.id)).toEqual(likely);
  });

  it("are not relatives", async () => {
    const added = physician("Ana Duarte Rojas", { status: "pending" });
    expect(await (await holding(added, physician("Luis Duarte Rojas")))(likelyDuplicates, added.id)).toEqual([]);
  });

  it("are not everyone who lacks a phone, nor anyone for a name with no words", async () => {
    const added = physician("Dr. X", { status: "pending" });
    expect(await (await holding(added, physician("Dr. Y")))(likelyDuplicates, added.id)).toEqual([]);
  });
});

it("lists specialties in use, counts pending physicians and finds a duplicate's successor", async () => {
  const kept = physician("Ana Peña", { specialty: "neurology" });
  const merged = physician("Ana P", { status: "rejected", mergedInto: kept.id, specialty: "Typo" });
  const others = [physician("Bo", { status: "pending", specialty: "Urology" }), physician("Cy", { specialty: "" })];
  const read = await holding(kept, merged, ...others);
  expect(await read(specialties)).toEqual(["neurology", "Urology"]);
  expect(await read(pendingPhysicianCount)).toBe(1);
  expect(await read(physicianCard, merged.id)).toEqual({ physician: merged, successor: kept });
  expect(await read(physicianCard, "unknown")).toBeUndefined();
});

it("adds samples up by product, and loses none whose lot is unknown", async () => {
  const lot = (id: string) => ({ id, productId: "p", repId: "me", lot: id, expiry: "2030-01-01", qtyOnHand: 0 });
  const read = await storeWith(async (db) => {
    const product = { presentation: "", externalId: null, active: true, signatureRequired: false };
    await db.put("products", [{ id: "p", name: "Cardiol", ...product }]);
    await db.put("lots", [lot("a"), lot("b")]);
  });
  const deliveries = Object.entries({ a: 2, b: 3, gone: 1 }).map(([id, qty]) => ({ id, stockLotId: id, qty }));
  expect(await read(unitsByProduct, deliveries)).toEqual([
    { productId: "p", name: "Cardiol", units: 5 },
    { productId: null, name: null, units: 1 },
  ]);
});

it("leaves a lot out of the stock once it is both empty and expired", async () => {
  const lot = (id: string, expiry: string, qtyOnHand: number) => ({
    id,
    productId: "p",
    repId: "me",
    lot: id,
    expiry,
    qtyOnHand,
  });
  const lots = [lot("spent", "2030-01-01", 0), lot("empty", "2030-01-02", 0), lot("expired", "2030-01-01", 4)];
  const read = await storeWith((db) => db.put("lots", lots));
  expect(await read(stockByProduct, "me", "2030-01-02")).toMatchObject([
    { units: 4, lots: [{ id: "expired" }, { id: "empty" }] },
  ]);
});

it.each<[Role, string[]]>([
  ["supervisor", ["Álvaro", "Zoe"]],
  ["admin", ["Álvaro", "Other", "Zoe"]],
])("a %s's representatives are %j", async (role, expected) => {
  const rep = { role: "rep" as Role, supervisorId: "me", active: true, email: "", territory: "" };
  const read = await storeWith((db) =>
    db.put("users", [
      { ...rep, id: "me", name: "Me", role },
      { ...rep, id: "1", name: "Zoe" },
      { ...rep, id: "2", name: "Álvaro" },
      { ...rep, id: "3", name: "Left", active: false },
      { ...rep, id: "4", name: "Other", supervisorId: "someone" },
    ]),
  );
  expect(names(await read(activeReps))).toEqual(expected);
});
