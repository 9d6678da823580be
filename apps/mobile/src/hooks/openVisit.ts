import type { OpenVisitState, VisitDraft } from "@fieldvisit/device";
import { isLeftOpen } from "@fieldvisit/shared";
import { createContext, use, useCallback } from "react";
import { type StoreApi, useStore } from "zustand";
import { toastError } from "@/components/ui";
import { haptics } from "@/lib/haptics";
import { useDevice } from "./device";
import { useClock } from "./time";

export function useOpenVisit<Part>(select: (state: OpenVisitState) => Part): Part {
  return useStore(useDevice().visit.state, select);
}

export const DraftContext = createContext<StoreApi<VisitDraft> | null>(null);

/** One part of the draft, inside a `DraftScope`. Select narrowly: each keystroke of a note changes the draft. */
export function useDraft<Part>(select: (draft: VisitDraft) => Part): Part {
  const store = use(DraftContext);
  if (!store) throw new Error("Used outside a DraftScope");
  return useStore(store, select);
}

/** Runs a change to the draft, and says why if the rules refuse it. */
export function attempt(change: () => void): void {
  try {
    change();
  } catch (refusal) {
    haptics.warning();
    toastError(refusal);
  }
}

export function useIsLeftOpen(startedAt: string): boolean {
  return useClock(
    useCallback(() => isLeftOpen(startedAt, new Date().toISOString()), [startedAt]),
    10_000,
  );
}
