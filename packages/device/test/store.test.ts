import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, it } from "vitest";
import { useRep } from "./useRep";

const { syncedPhone } = useRep();

/** Work that stays inside the store until the test finishes it. */
async function busyStore() {
  const inside = new Map<string, () => void>();
  return {
    store: (await syncedPhone()).device.store,
    work: (name: string) => () => new Promise<void>((finish) => inside.set(name, finish)),
    async runningAfter(...finished: string[]) {
      for (const name of finished) {
        inside.get(name)!();
        inside.delete(name);
      }
      await nextTurn();
      return [...inside.keys()];
    },
  };
}

it("overlaps reads, and runs a write alone, ahead of later reads", async () => {
  const { store, work, runningAfter } = await busyStore();
  const all = [store.read(work("a")), store.read(work("b")), store.write(work("write")), store.read(work("later"))];
  expect(await runningAfter()).toEqual(["a", "b"]);
  expect(await runningAfter("a")).toEqual(["b"]);
  expect(await runningAfter("b")).toEqual(["write"]);
  expect(await runningAfter("write")).toEqual(["later"]);
  await runningAfter("later");
  await Promise.all(all);
});

it("refreshes one query at a time, and keeps no screen's first read waiting for them", async () => {
  const { store, work, runningAfter } = await busyStore();
  const refresh = (name: string) => store.read(work(name), { refresh: true });
  const all = [refresh("a"), refresh("b"), store.read(work("first"))];
  expect(await runningAfter()).toEqual(["a", "first"]);
  expect(await runningAfter("a")).toEqual(["first", "b"]);
  await runningAfter("first", "b");
  await Promise.all(all);
});
