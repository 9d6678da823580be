import { knownUsers } from "@fieldvisit/device";
import type { User } from "@fieldvisit/shared";
import { useMemo } from "react";
import { useDeviceQuery } from "./device";

/** The people on the device, by id. */
export function useUsers(): ReadonlyMap<string, User> {
  const users = useDeviceQuery(knownUsers).data;
  return useMemo(() => new Map(users?.map((user) => [user.id, user])), [users]);
}
