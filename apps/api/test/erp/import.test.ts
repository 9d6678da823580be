import { type Dashboard, importKind, MAX_UPLOAD_BYTES } from "@fieldvisit/shared";
import { describe, expect, test } from "vitest";
import { TODAY } from "../support";
import { useCompany } from "../useCompany";
import { manyPhysicians, upload } from "./requests";
import { workbook } from "./workbook";

const { api, company: c } = useCompany();
const physician = async (code: string) => (await c.rep.pullAll()).physicians.find((found) => found.externalId === code);

describe("physicians", () => {
  const FILE = "externalId,name,city,phone,lat,lng\n007,Ana Ruiz,Cali,(555) 010-0199,4.5,-74.1\n7,Bo Li,,,0,0\n";

  test("reach devices as approved, and the same file twice changes nothing", async () => {
    expect(await upload(c.admin, "physicians", FILE)).toMatchObject({ status: 200, counts: [2, 0, 0], saved: true });
    expect(await physician("007")).toMatchObject({ status: "approved", specialty: "", phone: "555 0100199", lat: 4.5 });
    expect(await physician("7")).toMatchObject({ lat: null, lng: null });
    expect(api.commits.at(-1)?.hint).toBe("everyone");

    const { cursor } = await c.rep.pull();
    expect((await upload(c.admin, "physicians", FILE)).counts).toEqual([0, 0, 2]);
    expect((await c.rep.pull(cursor)).changes.physicians ?? []).toEqual([]);
  });

  test("keep what a blank cell leaves out, and take an offline edit of a field that the import left alone", async () => {
    await upload(c.admin, "physicians", FILE);
    api.setTime(`${TODAY}T17:00:00Z`);
    const update = "externalId,name,city,phone,lat,lng\n007,,Pasto,555 0100199,0,0";
    expect((await upload(c.admin, "physicians", update)).counts).toEqual([0, 1, 0]);
    const edit = { city: "Neiva", phone: "555 0111", updatedAt: `${TODAY}T16:00:00Z` };
    await c.rep.put("physician", edit, (await physician("007"))!.id);
    expect(await physician("007")).toMatchObject({ name: "Ana Ruiz", city: "Pasto", phone: "555 0111", lat: 4.5 });
  });

  test("are previewed, refused whole, or imported without the bad rows", async () => {
    const file = `${FILE}8,,,,,\n007,Twice Over,,,,\n9,Half Placed,,,4.5,\n10,X,,call me,91,0\n`;
    const faults = ["4 name", "5 externalId", "6 lng", "7 name", "7 phone", "7 lat"];
    const refusal = { status: 422, saved: false, counts: [2, 0, 0], faults, errorCount: 6, invalidRows: 4 };
    expect(await upload(c.admin, "physicians", file)).toMatchObject(refusal);
    const preview = await upload(c.admin, "physicians", file, { dryRun: "true", skipInvalid: "true" });
    expect(preview).toMatchObject({ ...refusal, status: 200 });
    expect(preview.sample[0]).toMatchObject({ row: 2, action: "create", values: { externalId: "007", lng: -74.1 } });
    expect(await physician("007")).toBeUndefined();

    expect(await upload(c.admin, "physicians", file, { skipInvalid: "true" })).toMatchObject({ saved: true, faults });
    expect((await physician("007"))?.name).toBe("Ana Ruiz");
  });

  test("are not doubled by a workbook that lost a code's leading zeros", async () => {
    await upload(c.admin, "physicians", "externalId,name\n00123,Ana Ruiz");
    const { errors } = await upload(
      c.admin,
      "physicians",
      workbook({
        A: [
          ["externalId", "name"],
          [123, "Ana Ruiz"],
        ],
      }),
    );
    expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining("00123") }]);
  });

  test("of a large file reach devices in pages", async () => {
    await upload(c.admin, "physicians", manyPhysicians(12_000));
    const sizes = (await c.rep.pullPages()).map((page) => page.changes.physicians?.length ?? 0);
    expect(sizes.reduce((sum, size) => sum + size)).toBe(12_001);
    expect(sizes.length).toBeGreaterThan(1);
  });
});

test("products keep what the file does not mention", async () => {
  const product = { name: "Cardex", presentation: "5 mg", externalId: "C1", signatureRequired: true };
  await c.admin.put("product", { ...product, active: true });
  const reply = await upload(c.admin, "products", "externalId;name;presentation;active\nC1;Cardex;;No\nC2;Dermex;;");
  expect(reply.counts).toEqual([1, 1, 0]);
  const { products } = await c.rep.pullAll();
  expect(products).toContainEqual(expect.objectContaining({ ...product, active: false }));
  expect(products).toContainEqual(expect.objectContaining({ externalId: "C2", active: true }));
});

describe("allocations", () => {
  const file = (...lines: string[]) => ["externalId,repEmail,product,lot,expiry,qty", ...lines].join("\n");
  const line = (code: string, rest = "l1,2028-01-31,5") =>
    `${code},${c.rep.user.email.toUpperCase()},${c.productId},${rest}`;
  const stock = async () =>
    (await c.rep.pullAll()).lots.map((lot) => `${lot.lot} ${lot.expiry} ${lot.qtyOnHand}`).sort();

  test("add to a lot once, even when the file is sent twice at a time", async () => {
    const both = file(line("A1"), line("A2"), line("A3", "L2,02/2028,3"));
    expect((await upload(c.admin, "allocations", both, { dryRun: "true" })).counts).toEqual([3, 0, 0]);
    const replies = await Promise.all([upload(c.admin, "allocations", both), upload(c.admin, "allocations", both)]);
    expect(replies.map((reply) => reply.counts).sort()).toEqual([
      [0, 0, 3],
      [3, 0, 0],
    ]);
    expect(await stock()).toEqual(["L1 2028-01-31 20", "L2 2028-02-29 3"]);
  });

  test("name a changed line, an unknown person or product, and a bad quantity", async () => {
    await upload(c.admin, "allocations", file(line("A1"), line("A2")));
    const { faults } = await upload(
      c.admin,
      "allocations",
      file(
        line("A1", "L1,2028-01-31,6"),
        line("A2", "L9,2028-01-31,5"),
        `A3,nobody@example.com,${c.productId},L1,2028-01-31,1`,
        `A4,${c.supervisor.user.email},${c.productId},L1,2028-01-31,1`,
        `A5,${c.rep.user.email},nothing,L1,2028-01-31,1`,
        line("A6", "L1,2028-01-31,2.5"),
        line("A7", "L1,,0"),
        line("A8"),
      ),
    );
    expect(faults).toEqual([
      "2 qty",
      "3 externalId",
      "4 repEmail",
      "5 repEmail",
      "6 product",
      "7 qty",
      "8 expiry",
      "8 qty",
    ]);
    expect(await stock()).toEqual(["L1 2028-01-31 20"]);
  });

  test("wait for the date order when the column leaves it open", async () => {
    const ambiguous = file(line("A1", "L2,03/04/2028,1"));
    expect(await upload(c.admin, "allocations", ambiguous)).toMatchObject({ status: 422, unsettled: ["dateOrder"] });
    await upload(c.admin, "allocations", ambiguous, { dateOrder: "dmy" });
    expect(await stock()).toContain("L2 2028-04-03 1");
  });
});

test("sales add up within a file, and a later file replaces them", async () => {
  const send = async (...lines: string[]) => {
    const rows = lines.map((line) => `${c.productId};${line}`);
    return (await upload(c.admin, "sales", ["product;territory;period;units;amount", ...rows].join("\n"))).counts;
  };
  const north = async () => (await c.supervisor.get<Dashboard>(`/reports/dashboard?from=${TODAY}&to=${TODAY}`)).sales;
  const first = ["NORTH;2027-03;1.200;1.000,10", "north;20270315;-200;(0,20)", "South;03/2027;7;70"];

  expect(await send(...first)).toEqual([2, 0, 0]);
  expect(await send(...first.toReversed())).toEqual([0, 0, 2]);
  expect(await north()).toMatchObject([{ units: 1000, amount: 999.9 }]);
  expect(await send("nORTH;Mar 2027;5;-0,5")).toEqual([0, 1, 0]);
  expect(await north()).toMatchObject([{ units: 5, amount: -0.5 }]);
});

describe("a skipped row of sales", () => {
  const send = (...lines: string[]) => {
    const rows = lines.map((line) => line.replace("P;", `${c.productId};`));
    return upload(c.admin, "sales", ["product;territory;period;units;amount", ...rows].join("\n"), {
      skipInvalid: "true",
    });
  };
  const unitsIn = async (month: string) =>
    (await c.admin.get<Dashboard>(`/reports/dashboard?from=${month}-01&to=${month}-01`)).sales[0]?.units;

  test.each([
    ["a bad figure", "P;NORTH;2027-01;lots;1", [10, 7]],
    ["a bad month", "P;North;soon;4;1", [10, 20]],
    ["shifted cells", "P;North;2027-01;4;1;5", [10, 20]],
    ["an unknown product", "Q;North;soon;4;1", [6, 7]],
  ])("with %s leaves alone each sum that it may be part of", async (_, badRow, units) => {
    await send("P;North;2027-01;10;1", "P;North;2027-02;20;1");
    await send("P;North;2027-01;6;1", badRow, "P;North;2027-02;7;1");
    expect([await unitsIn("2027-01"), await unitsIn("2027-02")]).toEqual(units);
  });

  test("says which rows went with it", async () => {
    const reply = await send("P;North;2027-01;6;1", "P;North;2027-01;1;1", "P;North;2027-01;;1", "P;South;2027-01;7;1");
    expect(reply).toMatchObject({ counts: [1, 0, 0], faults: ["4 units", "4 "], invalidRows: 3 });
    expect(reply.errors[1]?.message).toContain("rows 2, 3");
  });
});

test.each(importKind.options)("the template for %s has every column that the import reads", async (kind) => {
  const template = await (await c.admin.fetch(`/erp/template?kind=${kind}`)).text();
  const reply = await upload(c.admin, kind, template);
  expect(reply).toMatchObject({ status: 200, counts: [0, 0, 0] });
  expect(Object.values(reply.columns)).toEqual(reply.headers);
});

test("a file with no usable columns is refused even when bad rows may be skipped", async () => {
  const reply = await upload(c.admin, "sales", "product,period,units,amount\nA,2027-01,1,1", { skipInvalid: "true" });
  expect(reply).toMatchObject({
    status: 422,
    faults: ["1 territory"],
    headers: ["product", "period", "units", "amount"],
  });
});

test("bad options and oversized files are refused", async () => {
  for (const options of [{ kind: "visits" }, { columns: "{" }, { columns: '{"nme":"A"}' }, { dryRun: "perhaps" }]) {
    expect((await upload(c.admin, "products", "externalId,name", options)).status).toBe(400);
  }
  expect((await upload(c.admin, "products", Buffer.alloc(MAX_UPLOAD_BYTES + 1))).status).toBe(413);
});
