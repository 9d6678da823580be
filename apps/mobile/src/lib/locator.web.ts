import type { Locator } from "@fieldvisit/device";
import { location } from "./location";
import type { LocationBlock } from "./locationPort";

/** A page gets no positions while it is hidden. */
export const locator: Locator<LocationBlock> = {
  watch: location.watch,
  startBackground: async () => false,
  stopBackground: async () => undefined,
};
