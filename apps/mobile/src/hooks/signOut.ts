import { pendingCount } from "@fieldvisit/device";
import { useTranslation } from "react-i18next";
import { confirm } from "@/components/ui";
import { endSession } from "@/stores/session";
import { type Command, useCommand } from "./command";
import { useDevice } from "./device";

/** Signs out, after a warning if the server does not have everything yet. */
export function useSignOut(): Command<[]> {
  const { t } = useTranslation();
  const device = useDevice();
  return useCommand(async () => {
    const count = await device.read(pendingCount);
    const warnings = [
      count > 0 && t("account.pendingWarning", { count }),
      device.visit.state.getState().draft && t("account.openVisitWarning"),
    ].filter(Boolean);
    const agreed =
      warnings.length === 0 ||
      (await confirm({
        title: t("account.signOutQuestion"),
        message: [...warnings, t("account.keptForNextSignIn")].join(" "),
        confirmLabel: t("account.signOutAnyway"),
        destructive: true,
      }));
    if (agreed) await endSession(device);
  });
}
