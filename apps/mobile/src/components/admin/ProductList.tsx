import { allProducts } from "@fieldvisit/device";
import { matchesSearch } from "@fieldvisit/shared";
import PillIcon from "lucide-react-native/icons/pill";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentPill } from "@/components/sync/recordState";
import { EmptyState, List, QueryView, Row } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { useAppNavigation } from "@/navigation/routes";
import { NoMatches } from "./NoMatches";

export function ProductList({ search }: { search: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unsentPill = useUnsentPill();
  return (
    <QueryView
      inset
      query={useDeviceQuery(allProducts)}
      empty={<EmptyState icon={PillIcon} title={t("admin.products.none")} message={t("admin.products.noneHint")} />}
    >
      {(products) => (
        <List
          data={products.filter(({ name, externalId }) => matchesSearch(`${name} ${externalId ?? ""}`, search))}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={NoMatches}
          renderItem={({ item: { id, name, presentation, active, signatureRequired } }) => (
            <Row
              icon={PillIcon}
              tone={active ? "primary" : "neutral"}
              title={name}
              detail={[presentation, signatureRequired && t("admin.products.signatureRequired")]
                .filter(Boolean)
                .join(" · ")}
              pill={unsentPill(id) ?? (active ? undefined : { label: t("admin.products.withdrawn") })}
              onPress={() => navigation.navigate("ProductForm", { productId: id })}
            />
          )}
        />
      )}
    </QueryView>
  );
}
