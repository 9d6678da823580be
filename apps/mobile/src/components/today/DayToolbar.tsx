import { isVisitable } from "@fieldvisit/shared";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PhysicianPicker } from "@/components/physicians/PhysicianPicker";
import { Button, IconButton, Inline } from "@/components/ui";
import { useMe } from "@/hooks/device";
import { useAppNavigation } from "@/navigation/routes";
import { space } from "@/theme";

/** Steps to other days, and finds a physician who is not on the route. */
export function DayToolbar({ onStep }: { onStep: (days: number) => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const [searching, setSearching] = useState(false);
  return (
    <Inline>
      <IconButton icon={ChevronLeft} label={t("today.previousDay")} onPress={() => onStep(-1)} />
      <IconButton icon={ChevronRight} label={t("today.nextDay")} onPress={() => onStep(1)} />
      <Button
        variant="soft"
        icon={Search}
        label={t("today.findPhysician")}
        onPress={() => setSearching(true)}
        style={styles.search}
      />
      {searching && (
        <PhysicianPicker
          title={t("today.pickPhysician")}
          canPick={(physician) => isVisitable(physician, me.id)}
          onClose={() => setSearching(false)}
          onPick={({ id }) => {
            setSearching(false);
            navigation.navigate("VisitBrief", { physicianId: id });
          }}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, minHeight: 44, paddingHorizontal: space.md } });
