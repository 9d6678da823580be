import { setImmediate as nextTurn } from "node:timers/promises";
import { OFFICE, TODAY } from "@fieldvisit/api/testing";
import { lotIdOf, type PayloadInput, reversalIdOf, routeIdOf } from "@fieldvisit/shared";
import { correctClosedVisit, recordMissed, repLots, searchPhysicians, withOutcome } from "../../src";
import { selectOps } from "../../src/queue/ops";
import type { Phone } from "../support";
import { type Dice, pick, type Step, type UserAction } from "./schedule";
import type { Seat } from "./Seat";
import type { World } from "./World";

/** The step found nothing to act on, such as no open visit to close. */
export class NothingToDo extends Error {}

export type Action = (world: World, seat: Seat, dice: Dice) => Promise<unknown>;

export function needed<Value>(value: Value | null | undefined): Value {
  if (value == null) throw new NothingToDo();
  return value;
}

const aPhysician = async (phone: Phone, roll: number, statuses?: ["pending" | "approved"]) =>
  needed(pick(await phone.peek(searchPhysicians, { limit: 10, statuses }), roll));
const aLot = async (phone: Phone, roll: number, repId = phone.device.userId) =>
  needed(pick(await phone.peek(repLots, repId), roll));
const refusedOps = (phone: Phone) => phone.peek(selectOps, "state = 'waiting' AND error IS NOT NULL");
const aRefusedOp = async (phone: Phone, roll: number) => needed(pick(await refusedOps(phone), roll));
const now = (phone: Phone) => phone.clock.now().toISOString();

/** The op that a command has just queued. Only its ids are taken from it. */
async function justQueued(phone: Phone) {
  const [op] = await phone.peek(selectOps, "seq = (SELECT max(seq) FROM ops)");
  if (!op) throw new Error("A command succeeded and queued nothing");
  const lines = op.op === "upsert" && "deliveries" in op.payload ? op.payload.deliveries : [];
  const idOfLine = (lotId: string) => lines.find((line) => line.stockLotId === lotId)?.id ?? "a line that was dropped";
  return { deed: { opId: op.id, recordId: op.recordId, disk: phone.disk }, idOfLine };
}

const startVisit: Action = async ({ model }, { phone }, [who]) => {
  if (model.drafts.has(phone.disk)) throw new NothingToDo();
  const physician = await aPhysician(phone, who);
  const id = await phone.device.visit.start(physician.id, { ...OFFICE, accuracyM: 8, at: now(phone), mocked: false });
  model.drafts.set(phone.disk, { id, note: "", samples: {} });
};

const setSample: Action = async ({ model }, { phone }, [, which, units]) => {
  const draft = needed(model.drafts.get(phone.disk));
  const lot = await aLot(phone, which);
  const qty = Math.min(units % 5, lot.qtyBeforeVisit);
  const note = `Left ${qty} of ${lot.lot}`;
  const { visit } = phone.device;
  visit.setSample(lot, qty);
  await nextTurn();
  if (visit.state.getState().saveFailed) throw new Error("The samples were not saved");
  if (qty > 0) draft.samples[lot.id] = qty;
  else delete draft.samples[lot.id];
  visit.edit((open) => ({ ...open, note }));
  await nextTurn();
  if (!visit.state.getState().saveFailed) draft.note = note;
};

const closeVisit: Action = async ({ model }, { phone }) => {
  const { note, samples } = needed(model.drafts.get(phone.disk));
  const { visit, userId: repId } = phone.device;
  const { localDate } = needed(visit.state.getState().draft);
  visit.edit((open) => withOutcome(open, "interested"));
  await Promise.all([visit.complete(), visit.complete()]);
  model.drafts.delete(phone.disk);
  const { deed, idOfLine } = await justQueued(phone);
  const movements = Object.entries(samples).map(([lot, qty]) => ({ id: idOfLine(lot), stockLotId: lot, qty: -qty }));
  model.deeds.push({ ...deed, kind: "visit", movements, repId, note, localDate });
};

async function moveStock(world: World, phone: Phone, stockLotId: string, payload: PayloadInput<"stockMovement">) {
  const id = world.newId();
  await phone.device.queue.save("stockMovement", id, payload);
  const { deed } = await justQueued(phone);
  world.model.deeds.push({ ...deed, kind: "officeMovement", movements: [{ id, stockLotId, qty: payload.qty }] });
}

/** The first representative mostly, since two phones share that stock and that route. */
const aRep = (world: World, roll: number) => needed(world.backend.cast.reps[roll % 4 === 3 ? 1 : 0]).id;

export const actions: Record<UserAction, Action> = {
  startVisit,
  setSample,
  closeVisit,

  async wholeVisit(world, seat, [who, which, units]) {
    const parts = [startVisit, setSample, closeVisit];
    for (const part of parts.slice(world.model.drafts.has(seat.phone.disk) ? 1 : 0)) {
      await part(world, seat, [who, which, 1 + (units % 4)]);
      await seat.calmDown();
    }
  },

  /** This phone's draft, or else one that the representative's other phone has open. */
  async discardVisit({ model }, { phone }, [which]) {
    if (model.drafts.has(phone.disk)) return phone.device.visit.discard().then(() => model.drafts.delete(phone.disk));
    const open = await phone.peek((db) => db.list("visits", "WHERE status = 'in_progress' ORDER BY id"));
    await phone.device.queue.remove("visit", needed(pick(open, which)).id);
  },

  async missStop({ model, newId }, { phone }, [who]) {
    const id = newId();
    await recordMissed(phone.device, id, (await aPhysician(phone, who)).id, "In surgery");
    const { deed } = await justQueued(phone);
    const { repId, localDate } = needed(await phone.peek((db) => db.get("visits", id)));
    model.deeds.push({
      ...deed,
      kind: "visit",
      movements: [],
      repId,
      note: "",
      localDate,
    });
  },

  async correctVisit({ model }, { phone }, [which, how, units]) {
    const closed = await phone.peek((db) => db.list("visits", "WHERE status = 'completed' ORDER BY id"));
    const visit = needed(pick(closed, which));
    const voided = how % 2 === 0 ? visit.deliveries.slice(0, 1) : [];
    const add = how % 3 === 0 ? [] : [{ stockLotId: (await aLot(phone, units)).id, qty: 1 + (units % 3) }];
    await correctClosedVisit(phone.device, visit.id, {
      ...{ reason: "Miscounted", voidDeliveryIds: voided.map((line) => line.id), add },
      ...{ nextStep: `Step ${units}`, outcome: how % 12 === 0 ? "absent" : undefined },
    });
    const { deed, idOfLine } = await justQueued(phone);
    const movements = [
      ...voided.map((line) => ({ ...line, id: reversalIdOf(line.id), reverses: line.id })),
      ...add.map(({ stockLotId, qty }) => ({ id: idOfLine(stockLotId), stockLotId, qty: -qty })),
    ];
    model.deeds.push({ ...deed, kind: "correction", movements });
  },

  async addPhysician({ newId }, { phone }) {
    const id = newId();
    await phone.device.queue.save("physician", id, { name: `Dr ${id}`, specialty: "Urology", updatedAt: now(phone) });
  },

  async editPhysician(_world, { phone }, [who, what, value]) {
    const edit = pick([{ phone: `${value}` }, { address: `${value} Main Street` }, { lat: value + 1, lng: 1 }], what);
    await phone.device.queue.save("physician", (await aPhysician(phone, who)).id, { ...edit, updatedAt: now(phone) });
  },

  async reviewPhysician({ backend }, { phone }, [who, how]) {
    await phone.device.queue.save("physicianReview", (await aPhysician(phone, who, ["pending"])).id, {
      decision: needed(pick(["approve", "reject", "merge"] as const, how)),
      mergeInto: backend.cast.physicianId,
    });
  },

  async reorderRoute(_world, { phone }, [which]) {
    const route = needed((await phone.peek((db) => db.list("routes", "ORDER BY day")))[0]);
    const physicianIds = [needed(pick(route.stops, which)).physicianId];
    await phone.device.queue.save("routeOrder", route.id, { physicianIds });
  },

  async changeRoute(world, { phone }, [whose, first, second]) {
    const repId = aRep(world, whose);
    const [stored] = await phone.peek((db) => db.list("routes", "WHERE rep_id = ?", repId));
    if (stored && first % 10 === 0) return phone.device.queue.remove("route", stored.id);
    const stops = [await aPhysician(phone, first, ["approved"]), await aPhysician(phone, second, ["approved"])];
    const physicianIds = stops.map((physician) => physician.id);
    await phone.device.queue.save("route", stored?.id ?? routeIdOf(repId, TODAY), { repId, date: TODAY, physicianIds });
  },

  allocate(world, { phone }, [whose, which, units]) {
    const { productId } = world.backend.cast;
    const lot = { repId: aRep(world, whose), productId, lot: which % 2 ? "L1" : "L3", expiry: "2028-01-31" };
    return moveStock(world, phone, lotIdOf(lot), { type: "allocation", ...lot, qty: 1 + (units % 5) });
  },

  async adjust(world, { phone }, [whose, which, units]) {
    const { id, qtyOnHand } = await aLot(phone, which, aRep(world, whose));
    const qty = needed(pick([-qtyOnHand, -2, 3], units));
    await moveStock(world, phone, id, { type: "adjustment", stockLotId: id, qty, reason: "Count" });
  },

  /** The server never lets a representative write a product, so everything after it queues behind a refusal. */
  queueRefusedOp: ({ newId }, { phone }) =>
    phone.device.queue.save("product", newId(), { name: "Not mine to add", presentation: "", active: true }),

  retryRefusedOp: async (_world, { phone }, [which]) => phone.device.queue.retry((await aRefusedOp(phone, which)).id),

  async discardRefusedOp({ model }, { phone }, [which]) {
    const op = await aRefusedOp(phone, which);
    // The discard of a visit is left alone: without it, the visit would rightly stay open on the server.
    if (op.op === "delete" && op.entity === "visit") throw new NothingToDo();
    await phone.device.queue.discard(op.id);
    if (model.visits.some((visit) => visit.opId === op.id)) throw new Error("A closed visit was discarded");
    model.discarded.add(op.id);
  },
};

/** A step that needs an open visit or a refused op goes to a phone that has one, or it would seldom do anything. */
export async function seatFor({ seats, model }: World, { what, seat: index }: Step): Promise<Seat> {
  const suitable: Seat[] = [];
  for (const seat of seats) {
    if (["setSample", "closeVisit"].includes(what) && model.drafts.has(seat.phone.disk)) suitable.push(seat);
    if (["retryRefusedOp", "discardRefusedOp"].includes(what) && (await refusedOps(seat.phone))[0]) suitable.push(seat);
  }
  return needed(pick(suitable, index) ?? seats[index]);
}
