import type { VisitDraft } from "@fieldvisit/device";
import { type ReactNode, useLayoutEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { useDevice } from "@/hooks/device";
import { DraftContext } from "@/hooks/openVisit";

/** Shows `children` once a visit is open. They keep its last draft after it closes, so a screen slides away whole. */
export function DraftScope({ fallback, children }: { fallback: ReactNode; children: ReactNode }): ReactNode {
  const { state } = useDevice().visit;
  const [store, setStore] = useState((): StoreApi<VisitDraft> | null => {
    const { draft } = state.getState();
    return draft && createStore(() => draft);
  });

  useLayoutEffect(() => {
    const follow = (): void => {
      const { draft } = state.getState();
      if (draft && store) store.setState(draft, true);
      else if (draft) setStore(createStore(() => draft));
    };
    follow();
    return state.subscribe(follow);
  }, [state, store]);

  return store ? <DraftContext value={store}>{children}</DraftContext> : fallback;
}
