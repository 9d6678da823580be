import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";
import Radio from "lucide-react-native/icons/radio";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row, toastError } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useSharing, useSharingState } from "@/hooks/sharing";
import { formatTime } from "@/i18n";
import { notifications } from "@/lib/notifications";

/** Start day and End day, with what is being shared now. */
export function ShiftRow(): ReactNode {
  const { t } = useTranslation();
  const sharing = useSharing();
  const { shiftStartedAt, inBackground, block } = useSharingState();
  const toggle = useCommand(async () => {
    if (shiftStartedAt) return sharing.endDay();
    await sharing.startDay();
    // Android shows that it is sharing by a notification, and only with this permission.
    notifications.ask().catch(toastError);
  });
  const look = block
    ? ({ icon: LocateOff, tone: "warning" } as const)
    : ({ icon: shiftStartedAt ? Radio : MapPin, tone: shiftStartedAt ? "success" : "neutral" } as const);
  return (
    <Row
      {...look}
      testID="shift"
      title={shiftStartedAt ? t("sharing.onShift", { time: formatTime(shiftStartedAt) }) : t("sharing.offShift")}
      detail={t(block ? "sharing.blocked" : inBackground ? "sharing.inBackground" : "sharing.whileOpen")}
      action={
        <Button
          variant="soft"
          tone={shiftStartedAt ? "neutral" : "primary"}
          label={t(shiftStartedAt ? "sharing.endDay" : "sharing.startDay")}
          onPress={toggle.run}
        />
      }
    />
  );
}
