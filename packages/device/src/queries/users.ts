import type { User } from "@fieldvisit/shared";
import type { Reader } from "../store/Reader";
import { inNameOrder } from "./order";

/** Everyone on the device, in order of name. */
export const knownUsers = async (db: Reader): Promise<User[]> =>
  inNameOrder(await db.list("users"), (user) => user.name);

/** A supervisor's team, or every representative for an administrator. The device also holds people who are only correspondents. */
export async function activeReps(db: Reader): Promise<User[]> {
  const { id, role } = await db.me();
  const reps = (await knownUsers(db)).filter((user) => user.role === "rep" && user.active);
  return role === "admin" ? reps : reps.filter((rep) => rep.supervisorId === id);
}
