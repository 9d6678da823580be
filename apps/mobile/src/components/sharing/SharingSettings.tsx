import LocateOff from "lucide-react-native/icons/locate-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Section } from "@/components/ui";
import { useMe } from "@/hooks/device";
import { SharingExplanation } from "./SharingExplanation";
import { ShiftRow } from "./ShiftRow";

export function SharingSettings(): ReactNode {
  const { t } = useTranslation();
  const shares = useMe().role === "rep";
  return (
    <Section title={t("sharing.title")}>
      {shares ? (
        <>
          <ShiftRow />
          <SharingExplanation />
        </>
      ) : (
        <Row icon={LocateOff} tone="neutral" title={t("sharing.notYou")} detail={t("sharing.onlyReps")} />
      )}
    </Section>
  );
}
