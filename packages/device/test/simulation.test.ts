import { describe, expect, it } from "vitest";
import { MUST_OCCUR } from "./simulation/schedule";
import { seedsFrom, simulateInShards } from "./simulation/shards";

const seeds = seedsFrom(1, 200);

describe("the simulation", { timeout: 1_200_000 }, () => {
  it("loses and doubles nothing, under every action and fault", async () => {
    const { passed, counts, failures } = await simulateInShards({ seeds }, 2);
    expect(failures.join("\n")).toBe("");
    expect(passed).toBe(seeds.length);
    expect(MUST_OCCUR.filter((what) => !counts[what])).toEqual([]);
  });

  it.concurrent.for([
    ["op-log", /sent again/],
    ["count-once", /counts a delivery twice/],
  ] as const)("notices a broken %s", async ([sabotage, complaint], { expect }) => {
    const { failures } = await simulateInShards({ seeds, sabotage }, 1);
    expect(failures).toEqual([expect.stringMatching(complaint)]);
  });
});
