import type { Database } from "@fieldvisit/db";
import type { CommitNotice } from "../lib/services";

/** Events name records and never carry them: one message can be longer than a notification. */
export type EventKind = "message" | "review" | "access" | "hint";
export type BusEvent = `${EventKind} ${string}`;

export const EVERYONE = "everyone";
const CHANNEL = "fieldvisit_events";
// At 45 bytes or fewer each, under PostgreSQL's limit of 8,000.
const EVENTS_PER_NOTIFICATION = 170;

const eventsOf = (kind: EventKind, ids: string[]): BusEvent[] => ids.map((id) => `${kind} ${id}` as const);

export const idsOf = (kind: EventKind, events: BusEvent[]): string[] =>
  events.flatMap((event) => (event.startsWith(`${kind} `) ? event.slice(kind.length + 1) : []));

/** Tells every API process on the database, this one included, what was committed. */
export class Bus {
  private readonly unsent = new Set<BusEvent>();
  private sending: Promise<void> | undefined;

  constructor(
    private readonly database: Database,
    private readonly onError: (error: unknown) => void,
  ) {}

  publish({ messages, reviewed, accessChanged, hint }: CommitNotice): void {
    const idOf = ({ id }: { id: string }): string => id;
    const events = [
      ...eventsOf("access", accessChanged),
      ...eventsOf("message", messages.map(idOf)),
      ...eventsOf("review", reviewed.map(idOf)),
      ...eventsOf("hint", hint === EVERYONE ? [EVERYONE] : hint),
    ];
    for (const event of events) this.unsent.add(event);
    if (this.unsent.size > 0) this.sending ??= this.sendAll();
  }

  /** `onGap` runs when events may have been missed. Resolves to a function that stops. */
  async listen(onEvents: (events: BusEvent[]) => void, onGap: () => void): Promise<() => Promise<void>> {
    const stop = await this.database.listen(CHANNEL, (payload) => onEvents(payload.split(",") as BusEvent[]), onGap);
    return async () => {
      await this.sending;
      await stop();
    };
  }

  /** What is committed during one notification shares the next. */
  private async sendAll(): Promise<void> {
    while (this.unsent.size > 0) {
      const events = [...this.unsent].slice(0, EVENTS_PER_NOTIFICATION);
      for (const event of events) this.unsent.delete(event);
      await this.database.notify(CHANNEL, events.join(",")).catch(this.onError);
    }
    this.sending = undefined;
  }
}
