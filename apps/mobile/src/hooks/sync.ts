import { pendingCount, type SyncStatus } from "@fieldvisit/device";
import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { companionsOf } from "@/background/companions";
import { useDevice, useDeviceQuery } from "./device";

export function useSyncStatus<Part>(select: (status: SyncStatus) => Part): Part {
  return useStore(useDevice().sync.status, select);
}

export const useIsOnline = (): boolean => useSyncStatus((status) => status.online);

/** The day on which expiry is judged. It follows the server's clock, which each sync brings. */
export function useStockDay(localDate: string): string {
  const device = useDevice();
  return useSyncStatus(() => device.stockDay(localDate));
}

export const usePendingCount = (): number => useDeviceQuery(pendingCount).data ?? 0;

/** Starts the sync loop and its socket, and wakes the loop on a new connection or a return to the foreground. */
export function useAutomaticSync(): void {
  const device = useDevice();
  useEffect(() => {
    const { sync } = device;
    companionsOf(device).listen();
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) => sync.setConnected(isConnected !== false)),
      AppState.addEventListener("change", (state) => state === "active" && sync.wake()),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }, [device]);
}
