import { activeReps } from "@fieldvisit/device";
import { isStalePosition, positionsReply, type TeamPosition, type User } from "@fieldvisit/shared";
import type { UseQueryResult } from "@tanstack/react-query";
import { useDeviceQuery } from "./device";
import { useServerQuery } from "./server";
import { useNow } from "./time";

const REFRESH_MS = 30_000;
const AGEING_MS = 10_000;

export interface Member {
  rep: User;
  /** Null if they have shared none, and undefined until the server has answered. */
  position: TeamPosition | null | undefined;
  recent: boolean;
}

interface TeamPositions {
  team: UseQueryResult<User[] | null>;
  members: Member[];
  positions: UseQueryResult<unknown>;
  now: number;
}

/** The representatives in view, from the device, each with their last position, from the server. */
export function useTeamPositions(): TeamPositions {
  const now = useNow(AGEING_MS);
  const team = useDeviceQuery(activeReps);
  const positions = useServerQuery("/team/positions", positionsReply, {}, { refetchInterval: REFRESH_MS });
  const byRep = new Map(positions.data?.positions.map((position) => [position.repId, position]));
  const members = (team.data ?? []).map((rep): Member => {
    const position = positions.data && (byRep.get(rep.id) ?? null);
    return { rep, position, recent: !!position && !isStalePosition(position.at, now) };
  });
  return { team, members, positions, now };
}
