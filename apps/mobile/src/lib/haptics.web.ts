import type { haptics as phoneHaptics } from "./haptics";

const still = (): void => undefined;

/** A browser can only buzz, which is too coarse for a tap. */
export const haptics: typeof phoneHaptics = { tap: still, success: still, warning: still };
