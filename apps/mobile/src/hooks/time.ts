import { dayOf } from "@fieldvisit/shared";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Reads the clock on an interval, and on return to the foreground, since timers stop in the background. */
export function useClock<Value>(read: () => Value, intervalMs: number): Value {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const update = (): void => setValue(read);
    const timer = setInterval(update, intervalMs);
    const subscription = AppState.addEventListener("change", update);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [read, intervalMs]);
  return value;
}

const now = (): number => Date.now();
const today = (): string => dayOf(Date.now());

export const useNow = (intervalMs: number): number => useClock(now, intervalMs);
/** The device's calendar day, which rolls over at midnight with the screen open. */
export const useToday = (): string => useClock(today, 10_000);
