import { deepStrictEqual, ok, strictEqual } from "node:assert";
import { TODAY } from "@fieldvisit/api/testing";
import { HISTORY_DAYS, isClosed, shiftDay } from "@fieldvisit/shared";
import { repLots } from "../../src";
import { loadDraft } from "../../src/visit/OpenVisit";
import type { Phone } from "../support";
import type { Stamped } from "./Wire";
import type { World } from "./World";

/** What must hold on a phone after every step, and before every request that it makes. */
export async function checkPhone({ model, wire, count }: World, phone: Phone): Promise<void> {
  const { disk, device } = phone;
  if (device.api.session.user.role !== "rep") return;

  const draft = await phone.peek(loadDraft);
  const samples = Object.fromEntries(draft?.deliveries.map((line) => [line.stockLotId, line.qty]) ?? []);
  const saved = draft ? { id: draft.id, note: draft.note, samples } : undefined;
  deepStrictEqual(saved, model.drafts.get(disk), "The open visit is not as its user left it");

  const held = new Map((await phone.peek((db) => db.list("visits"))).map((visit) => [visit.id, visit]));
  for (const visit of held.values()) strictEqual(visit.repId, device.userId, "A phone shows another user's visit");
  const oldest = shiftDay(TODAY, -HISTORY_DAYS.rep);
  for (const { recordId } of model.visits.filter((visit) => visit.disk === disk && visit.localDate > oldest)) {
    const visit = held.get(recordId);
    ok(visit && isClosed(visit), "A closed visit is no longer shown on the phone that closed it");
  }

  for (const lot of await phone.peek(repLots, device.userId)) {
    const pulled = wire.movementsAtPull[(lot as Stamped).pull ?? -1];
    ok(pulled, "A phone shows a lot that the server never sent");
    const ofLot = pulled.filter((movement) => movement.stockLotId === lot.id);
    const [least, most] = model.stockRange(disk, lot.id, ofLot);
    ok(lot.qtyOnHand <= most, `A phone shows stock that it has handed over: ${lot.qtyOnHand}, not ${most}`);
    ok(lot.qtyOnHand >= least, `A phone counts a delivery twice: it shows ${lot.qtyOnHand}, not ${least}`);
    count("stockChecked");
  }
}
