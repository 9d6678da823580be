import { randomUUID } from "node:crypto";
import { type Delivery, lotIdOf, type PayloadInput } from "@fieldvisit/shared";
import type { TestUser } from "./client";
import type { StandIn } from "./standIn";

export const TODAY = "2027-03-10";
export const NOW = `${TODAY}T15:00:00.000Z`;
export const OFFICE = { lat: 4.6533, lng: -74.0836 };

export type Company = Awaited<ReturnType<typeof createCompany>>;
type Completed = Extract<PayloadInput<"visit">, { status: "completed" }>;

export const line = (stockLotId: string, qty: number): Delivery => ({ id: randomUUID(), stockLotId, qty });

/** Resets the stand-in to two teams, a physician, a product and ten samples for `rep`, with its clock stopped at `NOW`. */
export async function createCompany(api: StandIn) {
  await api.reset();
  api.setTime(NOW);
  const admin = await api.addUser("admin");
  const supervisor = await api.addUser("supervisor");
  const otherSupervisor = await api.addUser("supervisor", { territory: "South" });
  const rep = await api.addUser("rep", { supervisorId: supervisor.id });
  const teammate = await api.addUser("rep", { supervisorId: supervisor.id });
  const outsider = await api.addUser("rep", { supervisorId: otherSupervisor.id, territory: "South" });

  const addPhysician = (author: TestUser, fields: Partial<PayloadInput<"physician">> = {}) =>
    author.put("physician", {
      name: "Dr. Sample",
      specialty: "Cardiology",
      ...OFFICE,
      updatedAt: `${TODAY}T08:00:00Z`,
      ...fields,
    });
  const physicianId = await addPhysician(admin);
  const productId = await admin.put("product", { name: "Samplex", presentation: "10 mg", active: true });

  /** Resolves to the lot's id. */
  async function allocate(
    to: TestUser,
    qty: number,
    given: { lot?: string; expiry?: string; productId?: string } = {},
  ) {
    const allocation = { repId: to.id, productId, lot: "L1", expiry: "2028-01-31", qty, ...given };
    await admin.put("stockMovement", { type: "allocation", ...allocation });
    return lotIdOf(allocation);
  }

  const start = {
    physicianId,
    localDate: TODAY,
    startedAt: `${TODAY}T14:00:00.000Z`,
    startLat: OFFICE.lat,
    startLng: OFFICE.lng,
    accuracyM: 10,
  };
  return {
    ...{ admin, supervisor, otherSupervisor, rep, teammate, outsider, physicianId, productId, addPhysician, allocate },
    lotId: await allocate(rep, 10),
    started: (given: Partial<typeof start> = {}) => ({ ...start, status: "in_progress" as const, ...given }),
    missed: (given: Partial<typeof start> = {}) => ({
      ...start,
      status: "missed" as const,
      missReason: "In surgery",
      ...given,
    }),
    completed: (given: Partial<Completed> = {}): Completed => ({
      ...start,
      status: "completed",
      endedAt: `${TODAY}T14:10:00.000Z`,
      outcome: "interested",
      ...given,
    }),
  };
}
