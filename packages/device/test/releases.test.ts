import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { open } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createStandIn, type Held, restoreBackup } from "@fieldvisit/api/testing";
import { expect, it, onTestFinished } from "vitest";
import { pendingCount } from "../src";
import { deviceContents } from "./fixtures/contents";
import { Disk, ManualClock, Phone } from "./support";

const FIXTURES = join(import.meta.dirname, "fixtures");
const releases = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

const byId = (held: Held) =>
  Object.entries(held).map(([name, rows]) => [name, rows.toSorted((a, b) => a.id.localeCompare(b.id))]);

it.each(releases)(
  "what release %s stored opens whole, and the device gives back what the backup lacks",
  async (release) => {
    const expected = JSON.parse(readFileSync(join(FIXTURES, release, "expected.json"), "utf8"));
    const scratch = mkdtempSync(join(tmpdir(), "fieldvisit-release-"));
    const api = await createStandIn();
    onTestFinished(async () => {
      await api.close();
      rmSync(scratch, { recursive: true });
    });

    api.setTime(expected.now);
    await restoreBackup(api.database.db, await open(join(FIXTURES, release, "server.backup")), false);
    const admin = await api.signIn(expected.emails.admin, expected.password);
    const rep = await api.signIn(expected.emails.rep, expected.password);
    expect(byId(await admin.pullAll())).toMatchObject(byId(expected.server.admin));
    expect(byId(await rep.pullAll())).toMatchObject(byId(expected.server.rep));
    const { pages } = await rep.get<{ pages: string[] }>(expected.server.rep.promotions[0].materialUrl);
    expect((await rep.fetch(pages[0]!)).headers.get("content-type")).toBe("image/webp");

    copyFileSync(join(FIXTURES, release, "device.db"), join(scratch, "device.db"));
    const phone = new Phone(api, {
      clock: new ManualClock(expected.now),
      newDisk: () => new Disk(join(scratch, "device.db")),
    });
    await phone.open(rep.session);
    expect(expected.device.queue).toHaveLength(4);
    expect(await deviceContents(phone.device)).toMatchObject(expected.device);

    await phone.device.visit.complete();
    await phone.device.sync.now();
    expect(await phone.device.read(pendingCount)).toBe(0);
    const { visits, lots } = await rep.pullAll();
    expect(visits.map((visit) => [visit.note, visit.status, visit.nextStep]).sort()).toEqual([
      ["In the backup", "completed", "Queued correction"],
      ["Queued", "completed", ""],
      ["Sent after the backup", "completed", ""],
      ["Still open", "completed", ""],
    ]);
    expect(lots).toMatchObject([{ qtyOnHand: 3 }]);
    await phone.close();
  },
);
