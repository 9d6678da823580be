import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { i18n } from "@/i18n";
import { askBeforeUnload } from "@/lib/unload";
import { confirm } from "./ConfirmDialog";

/** Asks whether unsaved input may be thrown away. A sheet with a form calls it before closing. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t("kit.leaveTitle"),
    message: i18n.t("kit.leaveMessage"),
    confirmLabel: i18n.t("kit.leaveConfirm"),
    cancelLabel: i18n.t("kit.leaveCancel"),
    destructive: true,
  });
}

/** Asks before the screen is left while `dirty`. After a save, call the returned function, then navigate. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (released.current) leave();
    else void confirmDiscard().then((discard) => discard && leave());
  });

  useEffect(() => (dirty ? askBeforeUnload() : undefined), [dirty]);

  return useCallback(() => {
    released.current = true;
  }, []);
}
