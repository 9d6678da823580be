import type { Conversation } from "@fieldvisit/device";
import { dayOf } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type PillProps, Row } from "@/components/ui";
import { formatDay, formatTime } from "@/i18n";
import { initialsOf } from "@/lib/initials";

interface ConversationRowProps {
  conversation: Conversation;
  today: string;
  /** The state of its last message, if the server does not have that yet. */
  unsent: PillProps | undefined;
  onPress: () => void;
}

const PREVIEW_CHARACTERS = 120;

export function ConversationRow({ conversation, today, unsent, onPress }: ConversationRowProps): ReactNode {
  const { t } = useTranslation();
  const { userId, user, last, unread } = conversation;
  const name = user?.name ?? t("messages.unknownPerson");
  const text = [...last.text.replace(/\s+/g, " ")].slice(0, PREVIEW_CHARACTERS).join("");
  const pill = unread > 0 ? ({ label: t("messages.unread", { count: unread }), tone: "accent" } as const) : unsent;
  const when = dayOf(last.createdAt) === today ? formatTime(last.createdAt) : formatDay(last.createdAt, "short");
  return (
    <Row
      icon={initialsOf(name)}
      title={name}
      detail={`${when} · ${last.fromUserId === userId ? text : t("messages.ownPreview", { text })}`}
      detailLines={2}
      pill={pill}
      onPress={onPress}
    />
  );
}
