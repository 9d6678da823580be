import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ProductList } from "@/components/admin/ProductList";
import { PromotionList } from "@/components/admin/PromotionList";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { Button, Screen, SearchField, Segmented } from "@/components/ui";
import { useAppNavigation } from "@/navigation/routes";

const TABS = ["products", "promotions"] as const;

export function CatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("products");
  const [search, setSearch] = useState("");
  const title = t("sections.Catalog");
  const options = TABS.map((value) => ({ value, label: t(`admin.${value}.title`) }));
  const add = (): void => navigation.navigate(tab === "products" ? "ProductForm" : "PromotionForm");
  return (
    <Screen
      title={title}
      actions={<ConnectionBadge />}
      scroll={false}
      toolbar={
        <>
          <Segmented label={title} options={options} value={tab} onChange={setTab} />
          <SearchField label={t("common.search")} value={search} onChange={setSearch} />
        </>
      }
      footer={<Button large icon={Plus} label={t(`admin.${tab}.add`)} onPress={add} />}
    >
      {tab === "products" ? <ProductList search={search} /> : <PromotionList search={search} />}
    </Screen>
  );
}
