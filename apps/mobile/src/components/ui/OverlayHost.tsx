import { useEffect, type ReactNode } from "react";
import { create } from "zustand";
import { ConfirmDialog, useIsAsking } from "./ConfirmDialog";
import { Toast } from "./Toast";

const useSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Whether a dialog or a later sheet lies over this sheet. */
export function useIsCovered(sheetId: string): boolean {
  const asking = useIsAsking();
  return useSheets(({ ids }) => ids.slice(0, -1).includes(sheetId)) || asking;
}

/**
 * Where dialogs and toasts appear. The app has one and each open sheet another, and only the topmost draws:
 * under a sheet, neither would be seen.
 */
export function OverlayHost({ sheetId }: { sheetId?: string }): ReactNode {
  const topmost = useSheets(({ ids }) => ids.at(-1) === sheetId);

  useEffect(() => {
    if (!sheetId) return;
    useSheets.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => useSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== sheetId) }));
  }, [sheetId]);

  if (!topmost) return null;
  return (
    <>
      <Toast />
      <ConfirmDialog />
    </>
  );
}
