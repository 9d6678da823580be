import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SharingSettings } from "@/components/sharing/SharingSettings";
import { FailedOps } from "@/components/sync/FailedOps";
import { SyncSummary } from "@/components/sync/SyncSummary";
import { Button, Row, Screen, Section } from "@/components/ui";
import { useMe } from "@/hooks/device";
import { useSignOut } from "@/hooks/signOut";
import { useAppNavigation } from "@/navigation/routes";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  return (
    <Screen title={t("sections.Settings")}>
      <SyncSummary />
      <FailedOps />
      <SharingSettings />
      <Section title={t("account.account")}>
        <Row icon={UserRound} title={me.name} detail={me.email} pill={{ label: t(`account.roles.${me.role}`) }} />
        <Row
          icon={KeyRound}
          title={t("account.changePassword")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
      </Section>
      <Button variant="soft" tone="danger" icon={LogOut} label={t("account.signOut")} onPress={signOut.run} />
    </Screen>
  );
}
