import { exportKind } from "@fieldvisit/shared";
import { expect, test } from "vitest";
import { line, NOW, TODAY } from "../support";
import { answer, useCompany } from "../useCompany";
import { download, manyPhysicians, upload } from "./requests";

const { company: c } = useCompany();

test("a visit can be traced through every export, by its own calendar day", async () => {
  const [voided, kept, added] = [line(c.lotId, 1), line(c.lotId, 2), line(c.lotId, 3)];
  const evening = { localDate: "2027-03-08", startedAt: "2027-03-09T01:00:00Z", endedAt: "2027-03-09T01:10:00Z" };
  const receipt = { signerName: "Dr. Peña", signedAt: NOW, path: "M0 0L9 9" };
  const details = {
    deliveries: [voided, kept],
    receipt,
    note: 'Said "yes",\nthen left',
    productIdsPresented: [c.productId],
  };
  const visitId = await c.rep.put("visit", c.completed({ ...evening, ...details }));
  const correction = { updatedAt: NOW, reason: "Miscounted", voidDeliveryIds: [voided.id], deliveries: [added] };
  await c.rep.put("visitCorrection", correction, visitId);
  await c.outsider.put("visit", c.missed());
  const rows = async (kind: string) => (await download(c.admin, `kind=${kind}&from=2027-03-08&to=2027-03-08`)).rows;
  const lot = { repEmail: c.rep.user.email, productName: "Samplex", lot: "L1", expiry: "2028-01-31" };

  expect(await rows("visits")).toMatchObject([
    {
      id: visitId,
      date: "2027-03-08",
      physicianName: "Dr. Sample",
      products: "Samplex",
      samples: "5",
      note: details.note,
    },
  ]);
  expect(await rows("deliveries")).toMatchObject([
    { ...lot, id: kept.id, qty: "2", signer: "Dr. Peña", physician: c.physicianId },
    { ...lot, id: added.id, qty: "3", signer: "" },
  ]);
  expect((await rows("movements")).map((row) => row.qty).sort()).toEqual(["-1", "-2", "-3"]);
  expect(await rows("stock")).toMatchObject([{ ...lot, qtyOnHand: "5" }]);
  const ledger = (await download(c.admin, "kind=movements")).rows;
  expect(ledger.reduce((sum, row) => sum + Number(row.qty), 0)).toBe(5);
  expect((await download(c.admin, `kind=visits&from=${TODAY}`)).rows).toMatchObject([{ missReason: "In surgery" }]);
});

test("users' text is never a formula, and a physicians file imports back unchanged", async () => {
  const texts = [
    "=1+1",
    "@SUM(A1)",
    "-2+3",
    "'=quoted",
    "=A1\n+B1",
    '="007"',
    "#N/A",
    "a;b,c\r\nd",
    "Pen\u0303a",
    "NULL",
  ];
  for (const text of texts)
    await c.addPhysician(c.admin, { name: text, address: text, externalId: text.includes("@") ? text : null });
  await c.addPhysician(c.rep, { phone: "+57  300 5550100", lat: 1e-7, lng: -74.123 });
  await c.rep.put("visit", c.completed({ note: " \t=cmd()" }));

  const { bytes, rows } = await download(c.admin, "kind=physicians");
  const cells = [...rows, ...(await download(c.admin, "kind=visits")).rows].flatMap(Object.values);
  expect(bytes.toString("hex", 0, 3)).toBe("efbbbf");
  expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell) && !/^-[\d.]+$/.test(cell))).toEqual([]);
  expect(rows).toContainEqual(expect.objectContaining({ phone: "'+57  300 5550100", lng: "-74.123" }));
  expect(await upload(c.admin, "physicians", bytes)).toMatchObject({ errors: [], counts: [0, 0, texts.length + 2] });
});

test("an export of several pages has every row once", async () => {
  await upload(c.admin, "physicians", manyPhysicians(4500));
  const lines = Array.from(
    { length: 2500 },
    (_, at) => `A${at},${c.rep.user.email},${c.productId},N${at},2028-01-31,1`,
  );
  await upload(c.admin, "allocations", ["externalId,repEmail,product,lot,expiry,qty", ...lines].join("\n"));
  for (const [kind, column, count] of [
    ["physicians", "externalId", 4501],
    ["movements", "id", 2501],
    ["stock", "lot", 2501],
  ]) {
    const values = (await download(c.admin, `kind=${kind}`)).rows.map((row) => row[column!]);
    expect([values.length, new Set(values).size]).toEqual([count, count]);
  }
});

test.each(exportKind.options)("%s downloads as a named CSV file, and refuses a backward period", async (kind) => {
  const response = await c.admin.fetch(`/erp/export?kind=${kind}`);
  expect(response.headers.get("content-type")).toBe("text/csv; charset=utf-8");
  expect(response.headers.get("content-disposition")).toBe(`attachment; filename="${kind}.csv"`);
  expect(await response.text()).toMatch(/^\w+,.*\r\n/);
  expect(await answer(c.admin.fetch(`/erp/export?kind=${kind}&from=2027-02-01&to=2027-01-01`))).toBe(
    "400 invalid_input",
  );
});
