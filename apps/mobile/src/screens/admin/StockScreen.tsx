import { knownUsers, unitsByRep } from "@fieldvisit/device";
import PackagePlus from "lucide-react-native/icons/package-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefusedBanner } from "@/components/sync/RefusedBanner";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { Button, EmptyState, List, QueryView, Row, Screen } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { formatNumber } from "@/i18n";
import { initialsOf } from "@/lib/initials";
import { useAppNavigation } from "@/navigation/routes";

export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDeviceQuery(unitsByRep).data ?? {};
  return (
    <Screen
      title={t("sections.Stock")}
      actions={<ConnectionBadge />}
      scroll={false}
      footer={
        <Button
          large
          icon={PackagePlus}
          label={t("admin.stock.allocate")}
          onPress={() => navigation.navigate("Allocation")}
        />
      }
    >
      <RefusedBanner entity="stockMovement" />
      <QueryView inset query={useDeviceQuery(knownUsers)}>
        {(users) => (
          <List
            // Someone who has left or been promoted still answers for the lots that they held.
            data={users.filter(({ id, role, active }) => (role === "rep" && active) || id in units)}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={
              <EmptyState icon={Users} title={t("reports.noReps")} message={t("admin.stock.noRepsHint")} />
            }
            renderItem={({ item: { id, name, territory } }) => (
              <Row
                icon={initialsOf(name)}
                title={name}
                detail={territory}
                value={t("inventory.units", { count: units[id] ?? 0, units: formatNumber(units[id] ?? 0) })}
                onPress={() => navigation.navigate("RepStock", { repId: id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
