import { conversations, recipients } from "@fieldvisit/device";
import MessageCircle from "lucide-react-native/icons/message-circle";
import SquarePen from "lucide-react-native/icons/square-pen";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConversationRow } from "@/components/messages/ConversationRow";
import { NotificationOffer } from "@/components/messages/NotificationOffer";
import { useUnsentPill } from "@/components/sync/recordState";
import { Button, EmptyState, List, OptionSheet, QueryView, Screen } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { useToday } from "@/hooks/time";
import { useAppNavigation } from "@/navigation/routes";

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const unsentPill = useUnsentPill();
  const query = useDeviceQuery(conversations);
  const people = useDeviceQuery(recipients).data;
  const [choosing, setChoosing] = useState(false);
  const nobody = people?.length === 0;

  function openThread(userId: string): void {
    setChoosing(false);
    navigation.navigate("Thread", { userId });
  }
  // Most representatives have only their supervisor to choose from.
  const compose = (): void => (people?.length === 1 && people[0] ? openThread(people[0].id) : setChoosing(true));

  return (
    <Screen
      title={t("sections.Messages")}
      scroll={false}
      footer={!!people?.length && <Button large icon={SquarePen} label={t("messages.new")} onPress={compose} />}
    >
      <QueryView query={query} inset>
        {(rows) => (
          <List
            data={rows}
            keyExtractor={(row) => row.userId}
            renderItem={({ item }) => (
              <ConversationRow
                conversation={item}
                today={today}
                unsent={unsentPill(item.last.id)}
                onPress={() => openThread(item.userId)}
              />
            )}
            ListHeaderComponent={NotificationOffer}
            ListEmptyComponent={
              <EmptyState
                icon={MessageCircle}
                title={t("messages.none")}
                message={t(nobody ? "messages.nobody" : "messages.noneAdvice")}
              />
            }
          />
        )}
      </QueryView>
      {choosing && people && (
        <OptionSheet
          title={t("messages.new")}
          options={people.map(({ id, name, role, territory }) => ({
            value: id,
            label: name,
            detail: [t(`account.roles.${role}`), territory].filter(Boolean).join(" · "),
          }))}
          chosen={[]}
          onPick={openThread}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
