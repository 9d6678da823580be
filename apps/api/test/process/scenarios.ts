import { join } from "node:path";
import { expect, vi } from "vitest";
import { repWithStock, signIn, signInToDemo, STOCK } from "./client";
import { ADMIN, emptyPlace, type Place, run, start, withEnv } from "./command";

// What must hold on both engines.

export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 10 });

const ROUNDS = 20;
const WRITERS = 4;

/** Kills the server while several writers are sending visits. They send what got no answer again, as devices do. */
export async function loseNothingToKills(place: Place) {
  let server = await start(withEnv(place, ADMIN));
  const { rep, visitOp } = await repWithStock(await signIn(server));
  const acknowledged = new Set<string>();
  const unanswered = [];

  async function keepWriting(onAnswer: () => void) {
    const client = rep.at(server);
    for (;;) {
      const ops = unanswered.pop() ?? [visitOp(), visitOp(), visitOp()];
      try {
        await client.send(...ops);
      } catch (error) {
        if (!(error instanceof TypeError)) throw error;
        return void unanswered.push(ops);
      }
      for (const { recordId } of ops) acknowledged.add(recordId);
      onAnswer();
    }
  }

  for (let round = 0; round < ROUNDS; round++) {
    let answersLeft = WRITERS + (round % 7);
    // The delay varies, so that the kill falls at different points of a write.
    const onAnswer = () => --answersLeft === 0 && setTimeout(server.stop, round, "SIGKILL");
    await Promise.all(Array.from({ length: WRITERS }, () => keepWriting(onAnswer)));
    await server.stop("SIGKILL");
    server = await start(place);
    const stored = (await rep.at(server).pull()).changes.visits.map((visit) => visit.id);
    expect([...acknowledged].filter((id) => !stored.includes(id))).toEqual([]);
  }

  await rep.at(server).send(...unanswered.flat());
  const total = acknowledged.size + unanswered.flat().length;
  const { visits, movements, lots } = (await rep.at(server).pull()).changes;
  expect(total).toBeGreaterThan(ROUNDS * WRITERS);
  expect([visits.length, movements.length, lots[0].qtyOnHand]).toEqual([total, total + 1, STOCK - total]);
}

async function everythingSeenBy(client) {
  const { changes, epoch, cursor } = await client.pull();
  const { materialUrl } = changes.promotions.find((promotion) => promotion.materialUrl);
  const { pages } = await client.get(materialUrl);
  const images = await Promise.all(
    pages.map(async (page) => Buffer.from(await (await client.fetch(page)).arrayBuffer()).toString("base64")),
  );
  return { epoch, cursor, company: { changes, images } };
}

/** Backs up the demo company, restores it into `target`, and goes on with the same sign-in. */
export async function moveTheDemoTo(target: Place) {
  const source = emptyPlace();
  const file = join(source.cwd, "company.backup");
  const demo = await start(source, "demo", "--data", "demo");
  const rep = await signInToDemo(demo, "rep");
  const before = await everythingSeenBy(rep);
  await demo.stop();

  expect(await run(source, ["backup", file, "--data", "demo"])).toMatchObject({ code: 0, stderr: "" });
  expect(await run(target, ["restore", file])).toMatchObject({ code: 0, stderr: "" });

  const server = await start(target);
  const after = await everythingSeenBy(rep.at(server));
  expect(after.company).toEqual(before.company);
  expect(after.epoch).not.toBe(before.epoch);
  expect(after.cursor >= before.cursor).toBe(true);
  return { rep, company: before.company };
}
