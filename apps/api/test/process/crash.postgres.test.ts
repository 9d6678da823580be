import { test } from "vitest";
import { postgresPlace } from "./postgres";
import { loseNothingToKills } from "./scenarios";

test("20 rounds of kill -9 under write load lose no acknowledged visit on PostgreSQL", async () => {
  await loseNothingToKills((await postgresPlace()).place);
});
