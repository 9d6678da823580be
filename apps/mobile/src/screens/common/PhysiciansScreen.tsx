import type { Physician } from "@fieldvisit/shared";
import type { FlashListRef } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { NO_FILTERS, PhysicianFilters, type Filters } from "@/components/physicians/PhysicianFilters";
import { PhysicianRow } from "@/components/physicians/PhysicianRow";
import { useUnsentPill } from "@/components/sync/recordState";
import { EmptyState, IconButton, List, QueryView, Screen } from "@/components/ui";
import { usePhysicianPages } from "@/hooks/physicians";
import { useAppNavigation } from "@/navigation/routes";

export function PhysiciansScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unsentPill = useUnsentPill();
  const list = useRef<FlashListRef<Physician>>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const { text, specialty, pendingOnly } = filters;
  // Rejected ones stay listed: their visits are kept, and whoever added them needs to see why.
  const { query, more } = usePhysicianPages({
    text,
    specialty,
    statuses: pendingOnly ? ["pending"] : ["approved", "pending", "rejected"],
  });

  const add = (): void => navigation.navigate("PhysicianForm", {});
  const filter = (next: Filters): void => {
    setFilters(next);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const empty =
    text || specialty || pendingOnly ? (
      <EmptyState
        icon={SearchX}
        title={t("physicians.noMatches")}
        action={{ label: t("physicians.clearFilters"), onPress: () => filter(NO_FILTERS) }}
      />
    ) : (
      <EmptyState
        icon={Stethoscope}
        title={t("physicians.none")}
        message={t("physicians.noneHint")}
        action={{ label: t("physicians.addFirst"), icon: Plus, onPress: add }}
      />
    );

  return (
    <Screen
      scroll={false}
      title={t("sections.Physicians")}
      actions={<IconButton variant="solid" icon={Plus} label={t("physicians.add")} onPress={add} />}
      toolbar={<PhysicianFilters value={filters} onChange={filter} />}
    >
      <QueryView inset query={query}>
        {(physicians) => (
          <List
            ref={list}
            data={physicians}
            keyExtractor={({ id }) => id}
            onEndReached={more}
            ListEmptyComponent={empty}
            renderItem={({ item }) => (
              <PhysicianRow
                physician={item}
                pill={unsentPill(item.id)}
                onPress={() => navigation.navigate("Physician", { physicianId: item.id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
