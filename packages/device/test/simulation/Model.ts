import type { Disk } from "../support";

export interface Movement {
  id: string;
  stockLotId: string;
  qty: number;
  /** For a void: the delivery that it takes back. */
  reverses?: string;
}

/** Something that a user did, and that the app said it had saved. */
export interface Deed {
  kind: "visit" | "correction" | "officeMovement";
  opId: string;
  recordId: string;
  disk: Disk;
  movements: Movement[];
}

export interface ClosedVisit extends Deed {
  repId: string;
  note: string;
  localDate: string;
}

export interface OpenDraft {
  id: string;
  note: string;
  /** Units by lot. */
  samples: Record<string, number>;
}

const total = (movements: Movement[]): number => movements.reduce((sum, movement) => sum + movement.qty, 0);

/** What users did, written down as they did it. It uses none of the device's or the server's bookkeeping. */
export class Model {
  readonly deeds: (Deed | ClosedVisit)[] = [];
  readonly drafts = new Map<Disk, OpenDraft>();
  /** Ops that their user threw away after a refusal. A copy may have reached the server all the same. */
  readonly discarded = new Set<string>();
  /** Databases erased at a sign-out, which can give nothing back to a restored server. */
  readonly erased = new Set<Disk>();
  restored = false;

  get visits(): ClosedVisit[] {
    return this.deeds.filter((deed): deed is ClosedVisit => deed.kind === "visit");
  }

  mayBeMissing(deed: Deed): boolean {
    return this.discarded.has(deed.opId) || (this.restored && this.erased.has(deed.disk));
  }

  /**
   * What a phone may show of a lot, given the movements behind the figure that it last pulled. It is one number,
   * except that a void which the server has not counted may or may not have put its samples back yet.
   */
  stockRange(disk: Disk, lotId: string, pulled: Movement[]): [least: number, most: number] {
    const counted = new Map(pulled.map((movement) => [movement.id, movement]));
    const voids = new Map<string, Movement>();
    const own = this.deeds.filter((deed) => deed.disk === disk && !this.discarded.has(deed.opId));
    for (const movement of own.flatMap((deed) => deed.movements)) {
      if (movement.stockLotId !== lotId || counted.has(movement.id)) continue;
      if (!movement.reverses) counted.set(movement.id, movement);
      else if (counted.has(movement.reverses)) voids.set(movement.id, movement);
    }
    const least = total([...counted.values()]) - (this.drafts.get(disk)?.samples[lotId] ?? 0);
    return [Math.max(0, least), Math.max(0, least + total([...voids.values()]))];
  }
}
