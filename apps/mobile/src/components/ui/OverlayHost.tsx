import { useEffect, useId, type ReactNode } from "react";
import { create } from "zustand";
import { ConfirmDialog } from "./ConfirmDialog";
import { Toast } from "./Toast";

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Where dialogs and toasts appear. The app has one and each open sheet another, and only the topmost draws:
 * iOS presents a modal only from the topmost one, and a toast under a sheet would not be seen.
 */
export function OverlayHost({ root }: { root?: boolean }): ReactNode {
  const id = useId();
  const topmost = useHosts(({ ids }) => ids.at(-1) === (root ? undefined : id));

  useEffect(() => {
    if (root) return;
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, root]);

  if (!topmost) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
