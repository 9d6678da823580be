import type { Reader } from "../store/Reader";
import type { Writer } from "../store/Writer";

/** How far this device has pulled. It is saved in the same transaction as each page. */
export interface Checkpoint {
  cursor?: string;
  epoch?: string;
  /** Pages are being collected for a new epoch, and replace the rows only after the last. */
  staging: boolean;
  /** Rows received since the pull began, for its progress. */
  received: number;
  remaining: number;
  /** By the device's clock. Absent until the first sync has ended. */
  lastSyncAt?: string;
  serverTime?: string;
  prunedOn?: string;
}

const NAME = "checkpoint";

export const loadCheckpoint = async (db: Reader): Promise<Checkpoint> =>
  (await db.setting<Checkpoint>(NAME)) ?? { staging: false, received: 0, remaining: 0 };

export const saveCheckpoint = (db: Writer, checkpoint: Checkpoint): Promise<void> => db.setSetting(NAME, checkpoint);
