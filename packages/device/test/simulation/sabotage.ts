import type { World } from "./World";

/** Ways to break the product from outside, to show that the simulation notices. Each returns how to undo it. */
export const sabotages = {
  /** The server forgets every op as it logs it. */
  async "op-log"({ backend }: World) {
    await backend.rows("create rule forget as on insert to op_log do instead nothing");
    return () => backend.rows("drop rule forget on op_log");
  },

  /** A phone never finds the movement that tells it that the server has counted a delivery. */
  async "count-once"({ seats }: World) {
    for (const { phone } of seats) {
      const { sql } = phone.disk;
      const read = sql.getAllAsync;
      sql.getAllAsync = async (query, params) => (/FROM movements WHERE id/.test(query) ? [] : read(query, params));
    }
    return async () => undefined;
  },
};

export type Sabotage = keyof typeof sabotages;
