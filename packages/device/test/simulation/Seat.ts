import { setImmediate as nextTurn } from "node:timers/promises";
import type { Session } from "@fieldvisit/shared";
import { type Call, errorResponse, offline, type Phone, portalPage } from "../support";
import { checkPhone } from "./invariants";
import type { NetworkFault } from "./schedule";
import type { World } from "./World";

/** A request that is taking its time while other steps happen. */
interface Held {
  /** Absent if it will never be answered. */
  release?: () => void;
  cut: () => void;
}

/** One phone in the simulation, running its own sync loop over a link that misbehaves. */
export class Seat {
  faults: (NetworkFault | null)[] = [];
  connected = true;
  clockError = 0;
  held: Held | null = null;
  private onHeld = (): void => undefined;

  constructor(
    private readonly world: World,
    readonly phone: Phone,
  ) {
    phone.network = (call) => this.carry(call);
  }

  /** Starts the app, as the same user unless given another's session. */
  async launch(session?: Session): Promise<void> {
    await this.phone.open(session);
    this.phone.device.sync.start();
    await this.calmDown();
  }

  async signInAs(email: string): Promise<void> {
    await this.launch((await this.world.backend.api.signIn(email)).session);
  }

  /** Waits until the phone can do no more by itself. Its user reopens a killed app, and signs in again when asked. */
  async calmDown(): Promise<void> {
    await nextTurn();
    if (!this.held) await Promise.race([this.phone.idle(), new Promise<void>((resolve) => (this.onHeld = resolve))]);
    if (this.phone.disk.appIsDead) {
      this.world.count("appKilled");
      await this.launch();
    } else if (this.phone.sessionExpired) {
      this.world.count("signedInAgain");
      await this.signInAs(this.phone.device.api.session.user.email);
    }
  }

  private async carry(call: Call): Promise<Response> {
    // The action that woke the loop gets to write itself into the model first.
    await nextTurn();
    if (!this.connected || this.phone.disk.appIsDead) return offline(call);
    await this.world.watch(checkPhone(this.world, this.phone));

    const { wire } = this.world;
    const deliver = (): Promise<Response> => this.world.watch(wire.deliver(call));
    const fault = this.faults.shift();
    if (!fault) return deliver();
    this.world.count(fault);
    if (call.path === "/ops" && ["duplicated", "neverAnswers", "slowRequest"].includes(fault)) wire.late.push(call);

    const outcomes: Record<NetworkFault, () => Response | Promise<Response>> = {
      requestLost: () => offline(call),
      replyLost: () => deliver().then(() => offline(call)),
      duplicated: () => deliver().then(deliver),
      status500: () => errorResponse(500),
      status500AfterCommit: () => deliver().then(() => errorResponse(500)),
      status429: () => errorResponse(429),
      status413: () => errorResponse(413),
      captivePortal: () => portalPage(),
      neverAnswers: () => this.hold(call, false).then(deliver),
      slowRequest: () => this.hold(call, true).then(deliver),
      slowReply: () => deliver().then((response) => this.hold(call, true).then(() => response)),
    };
    return outcomes[fault]();
  }

  private hold(call: Call, answers: boolean): Promise<void> {
    return new Promise<void>((resolve, reject) => {
      this.held = { release: answers ? resolve : undefined, cut: () => reject(new TypeError("Connection reset")) };
      call.silence().catch(reject);
      this.onHeld();
    }).finally(() => (this.held = null));
  }
}
