import { locationOf, type Point } from "@fieldvisit/shared";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FixStatus } from "@/components/location/FixStatus";
import { Button, Card, FormNumber, IconButton, Row, Section } from "@/components/ui";
import { useFixSearch } from "@/hooks/fix";
import type { PhysicianForm } from "@/hooks/physicianForm";
import { formatPoint } from "@/i18n";

interface LocationFieldProps {
  form: PhysicianForm;
  /** Coordinates can be typed as well as captured. */
  typable: boolean;
  locked: boolean;
  locating: boolean;
  onLocating: (locating: boolean) => void;
}

export function LocationField({ form, typable, locked, locating, onLocating }: LocationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [lat, lng] = useWatch({ control, name: ["lat", "lng"] });
  const point = locationOf({ lat, lng });

  const place = (next: Point | null): void => {
    form.setValue("lat", next?.lat ?? null, { shouldDirty: true });
    form.setValue("lng", next?.lng ?? null, { shouldDirty: true });
    form.clearErrors(["lat", "lng"]);
    onLocating(false);
  };

  return (
    <Section title={t("physicians.location.title")}>
      {typable && (
        <Card>
          <FormNumber decimal signed control={control} name="lat" label={t("physicians.fields.lat")} />
          <FormNumber
            decimal
            signed
            control={control}
            name="lng"
            label={t("physicians.fields.lng")}
            hint={t("physicians.location.coordinatesHint")}
          />
        </Card>
      )}
      {!typable && point && (
        <Row
          icon={MapPin}
          tone="success"
          title={formatPoint(point)}
          detail={t(locked ? "physicians.location.locked" : "physicians.location.captured")}
          action={
            !locked && <IconButton icon={X} label={t("physicians.location.remove")} onPress={() => place(null)} />
          }
        />
      )}
      {!typable && !point && !locating && (
        <Row
          icon={MapPinOff}
          tone="neutral"
          title={t("physicians.location.none")}
          detail={t("physicians.location.noneHint")}
        />
      )}
      {locating && <Capture onFix={place} onStop={() => onLocating(false)} />}
      {!locating && (typable || !point) && (
        <Button
          variant="soft"
          icon={LocateFixed}
          label={t("physicians.location.capture")}
          onPress={() => onLocating(true)}
        />
      )}
    </Section>
  );
}

/** Takes a good fix by itself, and offers a poorer one. */
function Capture({ onFix, onStop }: { onFix: (fix: Point) => void; onStop: () => void }): ReactNode {
  const { t } = useTranslation();
  const search = useFixSearch();
  const { fix, goodFix } = search;
  const take = useEffectEvent(onFix);
  useEffect(() => {
    if (goodFix) take(goodFix);
  }, [goodFix]);
  return (
    <>
      <FixStatus search={search} />
      {fix && <Button variant="soft" label={t("physicians.location.useFix")} onPress={() => onFix(fix)} />}
      <Button variant="plain" label={t("physicians.location.stop")} onPress={onStop} />
    </>
  );
}
