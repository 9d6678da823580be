import { randomUUID } from "node:crypto";
import {
  type Changes,
  dayOf,
  type Entity,
  lotIdOf,
  type OpResult,
  type PayloadInput,
  type Role,
  shiftDay,
  type User,
} from "@fieldvisit/shared";
import { ADMIN } from "./admin";

/** Where fictional physicians practise, and where the browser is, unless a test moves it. */
export const CLINIC = { lat: 4.6533, lng: -74.0836 };

export const today = (offset = 0) => shiftDay(dayOf(Date.now()), offset);

/** Someone's side of the HTTP API, for arranging a test and for checking what the server holds. */
export class Person {
  private constructor(
    readonly url: string,
    readonly user: User,
    readonly password: string,
    private readonly token: string,
  ) {}

  static async signIn(url: string, { email, password }: { email: string; password: string }) {
    const response = await fetch(`${url}/auth/login`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ email, password }),
    });
    if (!response.ok) throw new Error(`Sign-in failed: ${await response.text()}`);
    const { user, accessToken } = await response.json();
    return new Person(url, user, password, accessToken);
  }

  get id() {
    return this.user.id;
  }

  /** A `Uint8Array` is sent as it is, and anything else as JSON. */
  async call(path: string, body?: unknown, method = body === undefined ? "GET" : "POST") {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(this.url + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, ...(!isFile && { "Content-Type": "application/json" }) },
      body: isFile ? body : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.json();
  }

  /** Sends one op, which must be accepted, and returns the record's id. */
  async save<E extends Entity>(entity: E, payload: PayloadInput<E>, recordId: string = randomUUID()) {
    const now = new Date().toISOString();
    const op = { id: randomUUID(), entity, recordId, op: "upsert", payload, createdAt: now };
    const [result]: OpResult[] = (await this.call("/ops", { sentAt: now, ops: [op] })).results;
    if (!result?.ok) throw new Error(`${entity} was refused: ${result?.error.message}`);
    return recordId;
  }

  /** Everything in this person's scope. Test companies fit one page. */
  async records(): Promise<Changes> {
    return (await this.call("/sync")).changes;
  }
}

/** Builds fictional records through the API. Tests that share a server share its physicians and products. */
export class Company {
  private constructor(
    readonly url: string,
    readonly admin: Person,
  ) {}

  static async at(url: string) {
    return new Company(url, await Person.signIn(url, ADMIN));
  }

  async hire(role: Role, name: string, supervisor?: Person) {
    const account = { email: `${role}-${randomUUID()}@example.test`, password: ADMIN.password };
    await this.admin.call("/users", { ...account, name, role, territory: "North", supervisorId: supervisor?.id });
    return Person.signIn(this.url, account);
  }

  async team() {
    const supervisor = await this.hire("supervisor", "Sara Sample");
    return { supervisor, rep: await this.hire("rep", "Rita Sample", supervisor) };
  }

  physician(name: string, fields: Partial<PayloadInput<"physician">> = {}) {
    const defaults = { specialty: "Cardiology", address: "1 Example Street", ...CLINIC };
    return this.admin.save("physician", { name, ...defaults, ...fields, updatedAt: new Date().toISOString() });
  }

  product(name: string, fields: Partial<PayloadInput<"product">> = {}) {
    return this.admin.save("product", { name, presentation: "10 tablets", active: true, ...fields });
  }

  /** Returns the lot's id. */
  async allocate(rep: Person, productId: string, { lot = "A1", expiry = today(200), qty = 10 } = {}) {
    const allocation = { type: "allocation" as const, repId: rep.id, productId, lot, expiry, qty };
    await this.admin.save("stockMovement", allocation);
    return lotIdOf(allocation);
  }

  route(rep: Person, physicianIds: string[], date = today()) {
    return this.admin.save("route", { repId: rep.id, date, physicianIds });
  }

  /** A visit that the rep has already completed and sent. */
  pastVisit(rep: Person, physicianId: string, fields: Record<string, unknown> = {}) {
    const now = new Date().toISOString();
    return rep.save("visit", {
      ...{ status: "completed", physicianId, outcome: "neutral", localDate: today(), startedAt: now, endedAt: now },
      ...{ startLat: CLINIC.lat, startLng: CLINIC.lng, accuracyM: 10, ...fields },
    });
  }
}
