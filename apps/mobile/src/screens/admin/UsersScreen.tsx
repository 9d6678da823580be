import { knownUsers } from "@fieldvisit/device";
import { matchesSearch } from "@fieldvisit/shared";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { NoMatches } from "@/components/admin/NoMatches";
import { Button, List, QueryView, Row, Screen, SearchField } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { initialsOf } from "@/lib/initials";
import { useAppNavigation } from "@/navigation/routes";

export function UsersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState("");
  return (
    <Screen
      title={t("sections.Users")}
      scroll={false}
      toolbar={<SearchField label={t("admin.users.search")} value={search} onChange={setSearch} />}
      footer={<Button large icon={Plus} label={t("admin.users.add")} onPress={() => navigation.navigate("UserForm")} />}
    >
      <QueryView inset query={useDeviceQuery(knownUsers)}>
        {(users) => (
          <List
            data={users.filter(({ name, email, territory }) => matchesSearch(`${name} ${email} ${territory}`, search))}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={NoMatches}
            renderItem={({ item: { id, name, email, territory, role, active } }) => (
              <Row
                icon={initialsOf(name)}
                tone={active ? "primary" : "neutral"}
                title={name}
                detail={`${email}\n${[t(`account.roles.${role}`), territory].filter(Boolean).join(" · ")}`}
                pill={active ? undefined : { label: t("admin.users.disabled"), tone: "danger" }}
                onPress={() => navigation.navigate("UserForm", { userId: id })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
