import { knownUsers, unitsByRep } from "@fieldvisit/device";
import PackagePlus from "lucide-react-native/icons/package-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoMatches } from "@/components/admin/NoMatches";
import { RefusedBanner } from "@/components/sync/RefusedBanner";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { NoReps } from "@/components/team/NoReps";
import { useRepSearch } from "@/components/team/RepSearch";
import { Button, List, QueryView, Row, Screen } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { formatNumber } from "@/i18n";
import { initialsOf } from "@/lib/initials";
import { useAppNavigation } from "@/navigation/routes";

export function StockScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDeviceQuery(unitsByRep).data ?? {};
  const users = useDeviceQuery(knownUsers);
  // Someone who has left or been promoted still answers for the lots that they held.
  const holders = users.data?.filter(({ id, role, active }) => (role === "rep" && active) || id in units);
  const search = useRepSearch(holders?.length);
  return (
    <Screen
      title={t("sections.Stock")}
      actions={<ConnectionBadge />}
      scroll={false}
      toolbar={search.field}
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
      <QueryView inset query={{ data: holders, error: users.error, refetch: users.refetch }} empty={<NoReps />}>
        {(reps) => (
          <List
            data={reps.filter(search.matches)}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={NoMatches}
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
