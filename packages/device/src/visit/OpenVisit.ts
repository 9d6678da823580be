import { dayOf, distanceToPhysician, type Fix, isVisitable, lacksSignature, Refusal } from "@fieldvisit/shared";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { signatureRule } from "../overlay/visitEffects";
import type { Clock } from "../ports";
import type { Change } from "../queue/ops";
import { deleteOf, type Queue, upsertOf } from "../queue/Queue";
import type { Reader } from "../store/Reader";
import type { Store } from "../store/Store";
import type { Writer } from "../store/Writer";
import { type DeliverableLot, type VisitDraft, withSample } from "./draft";
import { completedPayload, missedPayload, startPayload } from "./draftPayloads";

export interface OpenVisitState {
  draft: VisitDraft | null;
  /** The latest change is on screen but not on disk. The next change, `save` or the close tries again. */
  saveFailed: boolean;
}

export interface VisitTools {
  store: Store;
  queue: Queue;
  clock: Clock;
  newId: () => string;
  stockDay: (localDate: string) => string;
}

export async function loadDraft(db: Reader): Promise<VisitDraft | null> {
  const [row] = await db.rows<{ doc: string }>(["draftSamples"], "SELECT doc FROM draft");
  return row ? (JSON.parse(row.doc) as VisitDraft) : null;
}

/** The id of the day's route, if the physician is on it. */
export async function routeIdFor(db: Reader, physicianId: string, day: string): Promise<string | null> {
  const [route] = await db.list("routes", "WHERE day = ? AND rep_id = ?", day, db.userId);
  return route?.stops.some((stop) => stop.physicianId === physicianId) ? route.id : null;
}

/** The one visit in progress. A change shows at once and is written behind, so no tap waits for the disk. */
export class OpenVisit {
  readonly state: StoreApi<OpenVisitState>;
  private readonly starting = new Mutex();
  private ending: Promise<string> | null = null;
  private saved: VisitDraft | null;

  constructor(
    private readonly tools: VisitTools,
    draft: VisitDraft | null,
  ) {
    this.saved = draft;
    this.state = createStore<OpenVisitState>(() => ({ draft, saveFailed: false }));
  }

  /** Returns the visit's id. A repeated call for the same physician returns the same visit. */
  start(physicianId: string, fix: Fix): Promise<string> {
    return this.starting.runExclusive(async () => {
      const open = this.state.getState().draft;
      if (open?.physicianId === physicianId) return open.id;
      if (open) throw new Refusal("visit_open", "Close the open visit before starting another");

      const draft = await this.tools.store.read((db) => this.newDraft(db, physicianId, fix));
      await this.tools.queue.commit(async (db) => {
        await db.run([], "INSERT INTO draft VALUES (1, ?)", JSON.stringify(draft));
        return upsertOf("visit", draft.id, startPayload(draft));
      });
      this.saved = draft;
      this.ending = null;
      this.state.setState({ draft, saveFailed: false });
      return draft.id;
    });
  }

  /** Throws the change's `Refusal`, if any. Once the visit is ending it takes no more changes. */
  edit(change: (draft: VisitDraft) => VisitDraft): void {
    const { draft } = this.state.getState();
    if (!draft || this.ending) return;
    this.state.setState({ draft: change(draft) });
    void this.save();
  }

  setSample(lot: DeliverableLot, qty: number): void {
    this.edit((draft) => withSample(draft, lot, qty, this.tools.stockDay(draft.localDate), this.tools.newId));
  }

  /** Gives a physician who has no location the one at which this visit started. */
  async placePhysician(): Promise<void> {
    const { draft } = this.state.getState();
    if (!draft) return;
    const { lat, lng } = draft.fix;
    await this.tools.queue.save("physician", draft.physicianId, {
      ...{ lat, lng },
      updatedAt: this.tools.clock.now().toISOString(),
    });
    this.edit((current) => ({ ...current, distanceFromPhysicianM: 0 }));
  }

  /** Writes whatever is newest when its turn comes, so a burst of typing makes few writes. */
  async save(): Promise<void> {
    try {
      this.saved = await this.tools.store.write(async (db) => {
        const { draft } = this.state.getState();
        if (!draft || draft === this.saved) return draft;
        const topics = draft.deliveries === this.saved?.deliveries ? [] : ["draftSamples" as const];
        await db.run(topics, "UPDATE draft SET doc = ? WHERE doc ->> 'id' = ?", JSON.stringify(draft), draft.id);
        return draft;
      });
      if (this.state.getState().saveFailed) this.state.setState({ saveFailed: false });
    } catch {
      this.state.setState({ saveFailed: true });
    }
  }

  /** `endedAt` is for a visit that was left open. Returns the visit's id, as `miss` and `discard` do. */
  complete(endedAt?: Date): Promise<string> {
    return this.end(async (db, draft) => {
      const now = this.tools.clock.now();
      const payload = completedPayload(draft, (endedAt ?? now).toISOString(), now.toISOString());
      if (lacksSignature(draft, await signatureRule(db, draft.deliveries))) {
        throw new Refusal("signature_required", "The physician must sign for these samples");
      }
      return upsertOf("visit", draft.id, payload);
    });
  }

  miss(reason: string): Promise<string> {
    return this.end(async (_db, draft) => upsertOf("visit", draft.id, missedPayload(draft, reason)));
  }

  discard(): Promise<string> {
    return this.end(async (_db, draft) => {
      if (draft.deliveries.length > 0)
        throw new Refusal("has_samples", "Remove the samples before discarding this visit");
      return deleteOf("visit", draft.id);
    });
  }

  /** Repeated taps share one ending. If it fails, the draft stays as it was. */
  private end(lastChange: (db: Writer, draft: VisitDraft) => Promise<Change>): Promise<string> {
    if (this.ending) return this.ending;
    const { draft } = this.state.getState();
    if (!draft) return Promise.reject(new Refusal("no_open_visit", "No visit is open on this device"));
    const committed = this.tools.queue.commit(async (db) => {
      const change = await lastChange(db, draft);
      await db.run(["draftSamples"], "DELETE FROM draft");
      await db.run([], "DELETE FROM ops WHERE state = 'waiting' AND entity = 'visit' AND record_id = ?", draft.id);
      return change;
    });
    this.ending = committed.then(
      () => {
        this.state.setState({ draft: null, saveFailed: false });
        return draft.id;
      },
      (error: unknown) => {
        this.ending = null;
        throw error;
      },
    );
    return this.ending;
  }

  private async newDraft(db: Reader, physicianId: string, fix: Fix): Promise<VisitDraft> {
    const physician = await db.get("physicians", physicianId);
    if (!physician || !isVisitable(physician, db.userId)) {
      throw new Refusal("not_visitable", "This physician is not approved for visits");
    }
    const now = this.tools.clock.now();
    const localDate = dayOf(now);
    return {
      id: this.tools.newId(),
      physicianId,
      routeId: await routeIdFor(db, physicianId, localDate),
      localDate,
      startedAt: now.toISOString(),
      fix,
      distanceFromPhysicianM: distanceToPhysician(fix, physician),
      productIdsPresented: [],
      promotions: [],
      deliveries: [],
      receipt: null,
      outcome: null,
      note: "",
      nextStep: "",
    };
  }
}
