import { clock, type Db, messages, physicians, queryRows, reusable, settings, users } from "@fieldvisit/db";
import { type Physician, Refusal, type User } from "@fieldvisit/shared";
import { and, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { isAnyOf } from "./sql";

// Who sees what. Sync, ops, reports, exports and sockets all ask here.

export interface Viewer extends User {
  hasBeenRep: boolean;
  /** Whose records they see: their own and their team's. Null for an administrator, who sees everyone's. */
  repIds: string[] | null;
  epoch: string;
  /** The clock when they were loaded. */
  latestTick: number;
}

/** An active user, as they stand now. */
export async function loadViewer(db: Db, userId: string, condition?: SQL): Promise<Viewer | undefined> {
  const [viewer] = await queryRows<Viewer>(
    db,
    reusable(sql`select users.id, email, name, role, supervisor_id as "supervisorId", active, territory,
          has_been_rep as "hasBeenRep", epoch || '.' || scope_version as epoch, clock.tick as "latestTick",
          case when role <> 'admin' then
            to_json(users.id || array(select id from users team where team.supervisor_id = users.id))
          end as "repIds"
        from ${users}, ${settings}, ${clock} where ${and(eq(users.id, userId), users.active.getSQL(), condition)}`),
  );
  return viewer;
}

const canSeeRep = (viewer: Viewer, repId: string): boolean => viewer.repIds?.includes(repId) ?? true;

export function assertCanSeeRep(viewer: Viewer, repId: string): void {
  if (!canSeeRep(viewer, repId)) throw new Refusal("forbidden", "That belongs to someone outside your team");
}

/** The rows of every representative in view or, given one, only theirs. Naming one who is out of view is refused. */
export function repScope(viewer: Viewer, repColumn: SQLWrapper, onlyRepId?: string): SQL {
  if (onlyRepId) assertCanSeeRep(viewer, onlyRepId);
  const repIds = onlyRepId ? [onlyRepId] : viewer.repIds;
  return repIds ? isAnyOf(repColumn, repIds) : sql`true`;
}

export const canSeePhysician = (viewer: Viewer, physician: Pick<Physician, "status" | "createdBy">): boolean =>
  physician.status === "approved" || canSeeRep(viewer, physician.createdBy);

// Negated so that, with no statistics yet, the planner still expects most rows to pass and walks the tick index.
export const physicianScope = (viewer: Viewer): SQL =>
  sql`(${physicians.status} not in ('pending', 'rejected') or ${repScope(viewer, physicians.createdBy)})`;

export const userScope = (viewer: Viewer): SQL =>
  sql`(${repScope(viewer, users.id)} or ${users.id} = ${viewer.supervisorId}
    or ${users.id} in (select from_user_id from ${messages} where to_user_id = ${viewer.id})
    or ${users.id} in (select to_user_id from ${messages} where from_user_id = ${viewer.id}))`;

export const messageScope = (viewer: Viewer): SQL =>
  sql`(${messages.fromUserId} = ${viewer.id} or ${messages.toUserId} = ${viewer.id})`;

/** Everyone who sees these representatives' records. */
export async function watchersOf(db: Db, repIds: string[]): Promise<string[]> {
  if (repIds.length === 0) return [];
  const watchers = await queryRows<{ id: string }>(
    db,
    reusable(sql`select id from ${users} where role = 'admin'
        union select supervisor_id from ${users} where ${isAnyOf(users.id, repIds)} and supervisor_id is not null`),
  );
  return [...repIds, ...watchers.map(({ id }) => id)];
}
