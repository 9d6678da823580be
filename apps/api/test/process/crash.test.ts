import { test } from "vitest";
import { emptyPlace } from "./command";
import { loseNothingToKills } from "./scenarios";

test("20 rounds of kill -9 under write load lose no acknowledged visit on the embedded database", () =>
  // Each process lives for a moment, too short to repay optimising the database's WebAssembly.
  loseNothingToKills({ ...emptyPlace(), nodeFlags: ["--liftoff-only"] }));
