import { bigint, customType, uuid } from "drizzle-orm/pg-core";

/** Read back as `toISOString()` spells it, like every instant on the wire. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });

/** The columns of every row that devices pull. `tick` is the clock's value in the write that last changed it. */
export const synced = {
  id: uuid().primaryKey(),
  tick: bigint({ mode: "number" }).notNull(),
};
