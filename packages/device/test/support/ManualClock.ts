import type { Clock } from "../../src/ports";

interface Timer {
  dueAt: number;
  action: () => void;
}

/** Time that moves only when told. As on a phone, setting the date leaves running timers alone. */
export class ManualClock implements Clock {
  private elapsed = 0;
  private origin: number;
  private readonly timers = new Set<Timer>();

  constructor(start: Date | number | string = Date.now()) {
    this.origin = new Date(start).getTime();
  }

  now(): Date {
    return new Date(this.origin + this.elapsed);
  }

  after(ms: number, action: () => void): () => void {
    const timer = { dueAt: this.elapsed + ms, action };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  set(moment: Date | number | string): void {
    this.origin = new Date(moment).getTime() - this.elapsed;
  }

  /** Moves to the next timer and runs it. Returns how long that took, or null if there is none. */
  runNextTimer(): number | null {
    const [next] = [...this.timers].sort((first, second) => first.dueAt - second.dueAt);
    if (!next) return null;
    const waited = next.dueAt - this.elapsed;
    this.elapsed = next.dueAt;
    this.timers.delete(next);
    next.action();
    return waited;
  }
}
