import { type ThreadMessage, threadWith } from "@fieldvisit/device";
import { dayOf } from "@fieldvisit/shared";
import type { FlashListRef } from "@shopify/flash-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Bubble } from "@/components/messages/Bubble";
import { Composer } from "@/components/messages/Composer";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { EmptyState, List, Notice, QueryView, Screen } from "@/components/ui";
import { useDeviceSearch } from "@/hooks/device";
import { useReadMark } from "@/hooks/messages";
import { useIsOnline } from "@/hooks/sync";
import { useToday } from "@/hooks/time";
import { formatDay } from "@/i18n";
import type { ScreenProps } from "@/navigation/routes";

const PAGE = 50;
const NEWEST_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

function Conversation({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const online = useIsOnline();
  const list = useRef<FlashListRef<ThreadMessage>>(null);
  const [limit, setLimit] = useState(PAGE);
  const query = useDeviceSearch(threadWith, userId, limit);
  const thread = query.data;
  useReadMark(userId, thread?.lastUnreadId);

  function dayHeading(message: ThreadMessage, previous: ThreadMessage | undefined): string | undefined {
    const day = dayOf(message.createdAt);
    if (previous && dayOf(previous.createdAt) === day) return undefined;
    return day === today ? t("messages.today") : formatDay(day);
  }

  const footer = thread?.canWrite ? (
    <Composer toUserId={userId} onSent={() => list.current?.scrollToEnd({ animated: false })} />
  ) : (
    <Notice tone="neutral" message={t("messages.cannotWrite")} />
  );
  return (
    <Screen
      title={thread ? (thread.user?.name ?? t("messages.unknownPerson")) : ""}
      subtitle={thread?.user && t(`account.roles.${thread.user.role}`)}
      actions={!online && <ConnectionBadge />}
      scroll={false}
      footer={thread && footer}
    >
      <QueryView query={query} inset>
        {({ messages, hasOlder }) =>
          messages.length === 0 ? (
            <EmptyState icon={MessageCircle} title={t("messages.emptyThread")} />
          ) : (
            <List
              ref={list}
              testID="thread"
              data={messages}
              keyExtractor={(message) => message.id}
              renderItem={({ item, index }) => (
                <Bubble message={item} own={item.fromUserId !== userId} day={dayHeading(item, messages[index - 1])} />
              )}
              maintainVisibleContentPosition={NEWEST_AT_BOTTOM}
              onStartReached={() => hasOlder && setLimit(messages.length + PAGE)}
              onStartReachedThreshold={1}
              keyboardDismissMode="interactive"
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function ThreadScreen({ route }: ScreenProps<"Thread">): ReactNode {
  // Keyed, so that a notification from someone else never redirects a half-typed message to them.
  return <Conversation key={route.params.userId} userId={route.params.userId} />;
}
