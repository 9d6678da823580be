import type { SharingState } from "@fieldvisit/device";
import { useStore } from "zustand";
import { type Companions, companionsOf } from "@/background/companions";
import type { LocationBlock } from "@/lib/locationPort";
import { useDevice } from "./device";

export const useSharing = (): Companions["sharing"] => companionsOf(useDevice()).sharing;
export const useSharingState = (): SharingState<LocationBlock> => useStore(useSharing().state);
