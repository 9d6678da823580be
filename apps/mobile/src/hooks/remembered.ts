import type { Reader } from "@fieldvisit/device";
import { useEffect } from "react";
import { toastError } from "@/components/ui";
import { useDevice, useDeviceQuery } from "./device";

const setting = (db: Reader, name: string): Promise<unknown> => db.setting(name);

/** `fresh`, or while that is undefined its last value on this device: null if it never had one, undefined until read. */
export function useRemembered<Value>(name: string, fresh: Value | undefined): Value | null | undefined {
  const { store } = useDevice();
  const kept = useDeviceQuery(setting, name).data as Value | null | undefined;
  const json = JSON.stringify(fresh);
  useEffect(() => {
    if (json !== undefined) store.write((db) => db.setSetting(name, JSON.parse(json))).catch(toastError);
  }, [store, name, json]);
  return fresh === undefined ? kept : fresh;
}
