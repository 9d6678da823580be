import { locationOf, type Physician } from "@fieldvisit/shared";
import Building from "lucide-react-native/icons/building";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Card, IconButton, Row, toastError } from "@/components/ui";
import { formatPoint } from "@/i18n";

export function ContactCard({ physician }: { physician: Physician }): ReactNode {
  const { t } = useTranslation();
  const { phone, address, city, officeHours } = physician;
  const point = locationOf(physician);
  const missing = t("physicians.notRecorded");
  const call = (): void => void Linking.openURL(`tel:${phone.replaceAll(" ", "")}`).catch(toastError);
  return (
    <Card divided>
      <Row
        bare
        icon={Phone}
        title={phone || missing}
        detail={t("physicians.fields.phone")}
        action={
          !!phone && <IconButton variant="solid" icon={Phone} label={t("physicians.call", { phone })} onPress={call} />
        }
      />
      <Row
        bare
        icon={Building}
        title={[address, city].filter(Boolean).join(", ") || missing}
        detail={t("physicians.fields.address")}
      />
      <Row bare icon={Clock} title={officeHours || missing} detail={t("physicians.fields.officeHours")} />
      <Row bare icon={MapPin} title={point ? formatPoint(point) : missing} detail={t("physicians.location.title")} />
    </Card>
  );
}
