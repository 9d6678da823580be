import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import Smartphone from "lucide-react-native/icons/smartphone";
import Timer from "lucide-react-native/icons/timer";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row } from "@/components/ui";

const POINTS = [
  ["shift", BriefcaseBusiness],
  ["open", Smartphone],
  ["what", Timer],
  ["who", Users],
] as const;

export function SharingExplanation(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card divided>
      {POINTS.map(([name, icon]) => (
        <Row
          key={name}
          bare
          icon={icon}
          title={t(`sharing.points.${name}.title`)}
          detail={t(`sharing.points.${name}.detail`)}
        />
      ))}
    </Card>
  );
}
