import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Screen, Stack } from "@/components/ui";
import { useMe } from "@/hooks/device";
import { menuOf, useWaitingCounts } from "./menu";
import { useAppNavigation } from "./routes";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { name: userName, role } = useMe();
  const navigation = useAppNavigation();
  const counts = useWaitingCounts(role);
  return (
    <Screen title={t("sections.More")} subtitle={`${userName} · ${t(`account.roles.${role}`)}`}>
      <Stack gap="sm">
        {menuOf(role).more.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`sections.${name}`)}
            pill={counts[name] ? { label: t("sections.waiting", { count: counts[name] }), tone: "warning" } : undefined}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Stack>
    </Screen>
  );
}
