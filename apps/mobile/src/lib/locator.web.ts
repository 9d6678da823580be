import type { Locator } from "@fieldvisit/device";
import { location } from "./location";
import type { LocationBlock } from "./locationPort";

let refused = false;

/** A page gets no positions while it is hidden. */
export const locator: Locator<LocationBlock> = {
  watch(listener, options) {
    const onBlock = (block: LocationBlock): void => {
      refused = true;
      listener.onBlock(block);
    };
    const start = ({ state }: PermissionStatus): void => {
      // Each watch would bring back a prompt that the user has dismissed.
      if (refused && !options.ask && state !== "granted") listener.onBlock("denied");
      else if (!options.signal.aborted) location.watch({ ...listener, onBlock }, options);
    };
    navigator.permissions.query({ name: "geolocation" }).then(start, listener.onError);
  },
  startBackground: async () => false,
  stopBackground: async () => undefined,
};
