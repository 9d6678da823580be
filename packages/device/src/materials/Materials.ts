import { dayOf, earlier, isOwnMaterial } from "@fieldvisit/shared";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ReadReply } from "../api/request";
import { RequestError } from "../api/RequestError";
import type { Device } from "../Device";
import type { FileStore } from "../ports";
import { promotionsNotEnded } from "../queries/promotions";
import { BACK_OFF_MS } from "../sync/SyncLoop";
import { fileNameOf, pageListOf, wholePage } from "./pages";

export interface MaterialCopy {
  /** `failed` is the server's refusal or a full disk. It is retried, as `offline` is. */
  status: "ready" | "downloading" | "offline" | "failed";
  /** The files of the pages that are here, from the first. */
  files: string[];
  /** 0 until the server has said. */
  pageCount: number;
}

/** By material address. Null until the files have been looked at. */
export type MaterialCopies = Record<string, MaterialCopy> | null;

type PageLists = Record<string, string[]>;

const PAGE_LISTS = "materialPages";
const PAGE_TIMEOUT_MS = 120_000;

/** Keeps on the device the pages of every promotion that has not ended, and no others. It gives way to the sync loop. */
export class Materials {
  readonly copies: StoreApi<MaterialCopies> = createStore<MaterialCopies>(() => null);
  private pageLists: PageLists = {};
  private stored = new Set<string>();
  private running: Promise<void> | null = null;
  private requested = false;
  private failures = 0;
  private inFlight = new AbortController();
  private cancelRetry = (): void => undefined;
  private unsubscribe: (() => void) | null = null;

  constructor(
    private readonly device: Device,
    private readonly files: FileStore,
  ) {
    device.onClose(() => this.stop());
  }

  /** Looks at what is stored now, and downloads the rest after each sync. */
  start(): void {
    if (this.unsubscribe) return;
    this.unsubscribe = this.device.sync.status.subscribe((status, before) => {
      if (before.online && !status.online) this.inFlight.abort();
      if (before.syncing && !status.syncing) void this.refresh();
    });
    void this.refresh();
  }

  async stop(): Promise<void> {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.requested = false;
    this.cancelRetry();
    this.inFlight.abort();
    await this.running;
  }

  /** Resolves once a pass that began after this call has ended. It never rejects: `copies` tells how it went. */
  refresh(): Promise<void> {
    this.requested = true;
    return (this.running ??= this.runRequestedPasses());
  }

  private async runRequestedPasses(): Promise<void> {
    this.cancelRetry();
    let clean = true;
    while (this.requested) {
      this.requested = false;
      this.inFlight = new AbortController();
      clean = await this.pass().catch(() => {
        this.copies.setState(this.copies.getState() ?? {}, true);
        return false;
      });
    }
    this.running = null;
    if (clean) this.failures = 0;
    else if (this.unsubscribe) {
      const delay = BACK_OFF_MS[this.failures++] ?? BACK_OFF_MS[3];
      this.cancelRetry = this.device.clock.after(delay, () => void this.refresh());
    }
  }

  /** Returns whether nothing failed. One material's failure does not hold back the next. */
  private async pass(): Promise<boolean> {
    const wanted = await this.takeStock();
    let clean = true;
    for (const url of wanted) {
      await this.download(url).catch((error: unknown) => {
        clean = false;
        const status = error instanceof RequestError && error.isOffline ? "offline" : "failed";
        this.copies.setState({ [url]: this.copyOf(url, status) });
      });
    }
    return clean;
  }

  /** Clears what is no longer wanted, and returns the addresses that are, those that start first in front. */
  private async takeStock(): Promise<string[]> {
    const today = dayOf(this.device.clock.now());
    const day = earlier(this.device.visit.state.getState().draft?.localDate ?? today, today);
    const promotions = await this.device.read(promotionsNotEnded, day);
    const wanted = [...new Set(promotions.flatMap(({ materialUrl }) => materialUrl ?? []))].filter(isOwnMaterial);

    const known = (await this.device.read((db) => db.setting<PageLists>(PAGE_LISTS))) ?? {};
    this.pageLists = Object.fromEntries(Object.entries(known).filter(([url]) => wanted.includes(url)));
    this.stored = new Set(await this.files.list());
    const status = this.device.sync.status.getState().online ? "downloading" : "offline";
    this.copies.setState(Object.fromEntries(wanted.map((url) => [url, this.copyOf(url, status)])), true);

    const needed = new Set(Object.values(this.pageLists).flat().map(fileNameOf));
    for (const name of this.stored) {
      if (needed.has(name)) continue;
      await this.files.delete(name);
      this.stored.delete(name);
    }
    return wanted;
  }

  private async download(url: string): Promise<void> {
    if (!this.pageLists[url]) {
      if (this.mustWait()) return;
      this.pageLists[url] = await this.fetch(url, pageListOf(url));
      await this.device.store.write((db) => db.setSetting(PAGE_LISTS, this.pageLists));
    }
    for (const pageUrl of this.pageLists[url]) {
      const name = fileNameOf(pageUrl);
      if (this.stored.has(name)) continue;
      if (this.mustWait()) return;
      await this.files.write(name, await this.fetch(pageUrl, wholePage));
      this.stored.add(name);
      this.copies.setState({ [url]: this.copyOf(url, "downloading") });
    }
  }

  /** The end of the next sync carries on from here. */
  private mustWait(): boolean {
    const { syncing, online } = this.device.sync.status.getState();
    return syncing || !online || this.inFlight.signal.aborted;
  }

  private fetch<Reply>(url: string, read: ReadReply<Reply>): Promise<Reply> {
    return this.device.api.request(url, read, { signal: this.inFlight.signal, timeoutMs: PAGE_TIMEOUT_MS });
  }

  private copyOf(url: string, unlessReady: MaterialCopy["status"]): MaterialCopy {
    const names = this.pageLists[url]?.map(fileNameOf) ?? [];
    const firstMissing = names.findIndex((name) => !this.stored.has(name));
    if (names.length > 0 && firstMissing < 0) return { status: "ready", files: names, pageCount: names.length };
    return { status: unlessReady, files: names.slice(0, firstMissing), pageCount: names.length };
  }
}
