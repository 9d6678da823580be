import { NOW } from "@fieldvisit/api/testing";
import { derivedId } from "@fieldvisit/shared";
import { ManualClock, Phone } from "../support";
import { Backend } from "./Backend";
import { Model } from "./Model";
import type { Schedule } from "./schedule";
import { Seat } from "./Seat";
import { Wire } from "./Wire";

export type Counts = Record<string, number>;

/** The server, the phones and the model of one schedule. */
export class World {
  readonly model = new Model();
  readonly wire: Wire;
  readonly seats: Seat[];
  /** What the wire had seen succeed when the backup was made, or null while there is only the baseline. */
  acceptedAtBackup: Set<string> | null = null;
  private time = Date.parse(NOW);
  private ids = 0;
  private readonly violations: unknown[] = [];

  constructor(
    readonly backend: Backend,
    private readonly counts: Counts,
  ) {
    this.wire = new Wire(backend, this.count);
    this.seats = backend.cast.sessions.map(
      () => new Seat(this, new Phone(backend.api, { clock: new ManualClock(NOW), newId: this.newId })),
    );
  }

  readonly newId = (): string => derivedId("simulated", String(this.ids++));
  readonly count = (what: string): void => void (this.counts[what] = (this.counts[what] ?? 0) + 1);

  async begin({ pageRows, offlineSeats }: Schedule): Promise<void> {
    await this.backend.restore("baseline");
    this.backend.api.services.pageRows = undefined;
    this.passTime(1000);
    for (const [index, seat] of this.seats.entries()) {
      await seat.launch(this.backend.cast.sessions[index]);
      seat.connected = !offlineSeats.includes(index);
    }
    this.backend.api.services.pageRows = pageRows;
  }

  passTime(ms: number): void {
    this.time += ms;
    this.backend.api.setTime(new Date(this.time));
    for (const { phone, clockError } of this.seats) phone.clock.set(this.time + clockError);
  }

  /** Keeps the failure of a check made inside a request, which the device would take for a lost connection. */
  watch<Result>(check: Promise<Result>): Promise<Result> {
    check.catch((error: unknown) => this.violations.push(error));
    return check;
  }

  throwViolations(): void {
    const [first] = [...this.violations, ...Backend.crashes.splice(0)];
    if (first) throw first;
  }

  async end(): Promise<void> {
    for (const { phone } of this.seats) await phone.close();
  }
}
