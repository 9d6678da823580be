import { dayOf, type Fix, isPingDue, isShiftOver, LOW_ACCURACY_M } from "@fieldvisit/shared";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Device } from "../Device";
import { dayPlan } from "../queries/day";
import { upsertOf } from "../queue/Queue";
import type { Reader } from "../store/Reader";
import type { Writer } from "../store/Writer";

/** The device's positioning. `Block` is what only the user can lift, such as a refused permission. */
export interface Locator<Block> {
  /** Reports positions until the signal is aborted. With `ask`, the system may prompt for permission. */
  watch(
    listener: { onFix: (fix: Fix) => void; onBlock: (block: Block) => void; onError: (error: unknown) => void },
    options: { ask: boolean; signal: AbortSignal },
  ): void;
  /** Updates that go on behind other apps, to be handed to `record`. Starting resolves to whether they can. */
  startBackground(): Promise<boolean>;
  stopBackground(): Promise<void>;
}

export interface SharingState<Block> {
  shiftStartedAt: string | null;
  /** Whether positions keep coming while the app is not on screen. */
  inBackground: boolean;
  block: Block | null;
}

export const LOOK_EVERY_MS = 30_000;
const EXPLAINED = "sharingExplained";
const SHIFT = "shiftStartedAt";
const LAST_PING = "lastPing";

export const isSharingExplained = async (db: Reader): Promise<boolean> => (await db.setting(EXPLAINED)) === true;
const acknowledgeSharing = (db: Writer): Promise<void> => db.setSetting(EXPLAINED, true);

async function standing(db: Reader, now: Date): Promise<{ shares: boolean; shift: string | null; over: boolean }> {
  const shares = (await db.me()).role === "rep" && (await isSharingExplained(db));
  const shift = (await db.setting<string | null>(SHIFT)) ?? null;
  const over = shift !== null && (!shares || isShiftOver(shift, (await dayPlan(db, dayOf(shift))).stops, now));
  return { shares, shift, over };
}

/** Decides when a position may be taken: during a shift, or while the app is open, and only after the explanation. */
export class LocationSharing<Block> {
  readonly state: StoreApi<SharingState<Block>> = createStore<SharingState<Block>>(() => ({
    shiftStartedAt: null,
    inBackground: false,
    block: null,
  }));
  private readonly turn = new Mutex();
  private readonly stopFollowing: () => void;
  private stopped = false;
  private openSince: string | null = null;
  private looking: AbortController | undefined;
  private askNext = false;
  /** An earlier run of the app may have left the updates on. */
  private mayRunInBackground = true;
  private cancelTimer = (): void => undefined;

  constructor(
    private readonly device: Device,
    private readonly locator: Locator<Block>,
    private readonly onError: (error: unknown) => void,
  ) {
    this.stopFollowing = device.store.onChange((topics) => {
      if (topics.has("visits") || topics.has("routes") || topics.has("users")) this.review().catch(onError);
    });
  }

  /** Whether the app is on screen. The user may have changed a permission while it was not. */
  setOpen(open: boolean): Promise<void> {
    this.openSince = open ? (this.openSince ?? this.device.clock.now().toISOString()) : null;
    this.state.setState({ block: null });
    return this.lookAgain();
  }

  /** The user has read the explanation, so the system may now ask for permission. */
  async acknowledge(): Promise<void> {
    await this.device.store.write(acknowledgeSharing);
    await this.lookAgain({ ask: true });
  }

  async startDay(): Promise<void> {
    await this.saveShift(this.device.clock.now().toISOString());
    await this.lookAgain({ ask: true });
  }

  async endDay(): Promise<void> {
    await this.saveShift(null);
    await this.review();
  }

  /** Queues a ping for each fix that is due and was taken at a permitted time. Resolves to whether any was. */
  record(fixes: Fix[]): Promise<boolean> {
    return this.turn.runExclusive(async () => {
      if (!(await this.follow())) return false;
      const starts = [this.state.getState().shiftStartedAt, this.openSince];
      let last = await this.device.read((db) => db.setting<Fix>(LAST_PING));
      const before = last;
      for (const fix of fixes) {
        if (this.stopped || !starts.some((start) => start && start <= fix.at) || !isPingDue(last, fix)) continue;
        await this.device.queue.commit(async (db) => {
          await db.setSetting(LAST_PING, fix);
          return upsertOf("ping", this.device.newId(), fix);
        });
        last = fix;
      }
      return last !== before;
    });
  }

  /** At sign-out. Call it before the device is closed: it ends the shift. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.stopFollowing();
    this.stopLooking();
    await Promise.all([this.saveShift(null), this.turn.runExclusive(() => this.locator.stopBackground())]);
  }

  private lookAgain({ ask = false } = {}): Promise<void> {
    this.askNext ||= ask;
    this.stopLooking();
    return this.review();
  }

  private async review(): Promise<void> {
    await this.turn.runExclusive(() => this.follow());
  }

  /** Brings the shift and the positioning into line with the rules. Resolves to whether this user shares at all. */
  private async follow(): Promise<boolean> {
    if (this.stopped) return false;
    const { shares, shift, over } = await this.device.read(standing, this.device.clock.now());
    if (this.stopped) return false;
    if (over) await this.saveShift(null);
    const shiftStartedAt = over ? null : shift;
    this.state.setState({ shiftStartedAt });

    if (!shiftStartedAt && this.mayRunInBackground) {
      await this.locator.stopBackground();
      this.mayRunInBackground = false;
      this.state.setState({ inBackground: false });
    }
    if (!shares || !this.openSince) this.stopLooking();
    else if (!this.looking && !this.stopped) await this.look(shiftStartedAt !== null);
    return shares;
  }

  /** One short search each interval spares the battery, and finds a phone that lies still, which a watch never reports. */
  private async look(inShift: boolean): Promise<void> {
    const search = (this.looking = new AbortController());
    this.cancelTimer = this.device.clock.after(LOOK_EVERY_MS, () => void this.lookAgain().catch(this.onError));
    const onFix = (fix: Fix): void => {
      const isFresh = this.openSince !== null && this.openSince <= fix.at;
      if (search.signal.aborted || !isFresh) return;
      this.state.setState({ block: null });
      if (fix.accuracyM <= LOW_ACCURACY_M) search.abort();
      this.record([fix]).catch(this.onError);
    };
    this.locator.watch(
      { onFix, onBlock: (block) => this.state.setState({ block }), onError: this.onError },
      { ask: this.askNext, signal: search.signal },
    );
    this.askNext = false;

    // Android starts its service only for an app in front, and may have stopped it since.
    if (!inShift || (this.state.getState().inBackground && !this.justOpened())) return;
    this.mayRunInBackground = true;
    this.state.setState({ inBackground: await this.locator.startBackground() });
  }

  private justOpened(): boolean {
    return this.device.clock.now().getTime() - Date.parse(this.openSince ?? "") < LOOK_EVERY_MS;
  }

  private stopLooking(): void {
    this.cancelTimer();
    this.looking?.abort();
    this.looking = undefined;
  }

  /** Forgetting the last ping makes a shift's first position go out at once, and keeps none afterwards. */
  private saveShift(startedAt: string | null): Promise<void> {
    return this.device.store.write(async (db) => {
      await db.setSetting(SHIFT, startedAt);
      if (startedAt || this.stopped) await db.run([], "DELETE FROM settings WHERE name = ?", LAST_PING);
    });
  }
}
