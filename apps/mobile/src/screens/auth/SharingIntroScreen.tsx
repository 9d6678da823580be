import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SharingExplanation } from "@/components/sharing/SharingExplanation";
import { Button, Hero, Screen, Text } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useSharing } from "@/hooks/sharing";

/** A representative's first screen. No position is taken, and no permission asked for, until it has been read. */
export function SharingIntroScreen(): ReactNode {
  const { t } = useTranslation();
  const sharing = useSharing();
  const acknowledge = useCommand(() => sharing.acknowledge());
  return (
    <Screen
      title={t("sharing.title")}
      footer={<Button large label={t("sharing.introAction")} onPress={acknowledge.run} />}
    >
      <Hero overline={t("sharing.introOverline")} title={t("sharing.introTitle")} />
      <SharingExplanation />
      <Text variant="detail" muted centered>
        {t("sharing.introNext")}
      </Text>
    </Screen>
  );
}
