import type { User } from "../schemas/records";

type Party = Pick<User, "id" | "role" | "supervisorId">;

/** A representative and their supervisor write to each other. An administrator writes to anyone, who can then reply. */
export const mayMessage = (from: Party, to: Party, toHasWritten: boolean): boolean =>
  from.id !== to.id &&
  (from.role === "admin" ||
    from.supervisorId === to.id ||
    to.supervisorId === from.id ||
    (to.role === "admin" && toHasWritten));
