import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState, Screen } from "@/components/ui";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { restoreSession, useSession } from "@/stores/session";
import { SignedIn } from "./SignedIn";

export function Root(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  switch (session.phase) {
    case "opening":
      return <Screen />;
    case "failed":
      return (
        <Screen title={t("common.appName")}>
          <ErrorState title={t("account.cannotOpen")} error={session.error} onRetry={() => void restoreSession()} />
        </Screen>
      );
    case "signedOut":
      return <SignInScreen hints={session.hints} expired={session.expired} />;
    case "signedIn":
      return <SignedIn device={session.device} />;
  }
}
