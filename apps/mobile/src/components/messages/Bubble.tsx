import type { ThreadMessage } from "@fieldvisit/device";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Inline, Text } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import { formatTime, translateSentence } from "@/i18n";
import { makeStyles, radius, space } from "@/theme";

function Refused({ opId, error }: { opId: string; error: string }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useDevice();
  const retry = useCommand(() => queue.retry(opId));
  const discard = useCommand(() => queue.discard(opId));
  return (
    <>
      <Text variant="detail" tone="danger" role="alert">
        {translateSentence(error)}
      </Text>
      <Inline>
        <Button variant="plain" tone="danger" label={t("sync.discard")} onPress={discard.run} />
        <Button variant="soft" label={t("sync.retry")} onPress={retry.run} />
      </Inline>
    </>
  );
}

function stateOf({ unsent, readAt }: ThreadMessage): "refused" | "sending" | "read" | "sent" {
  if (unsent) return unsent.error ? "refused" : "sending";
  return readAt ? "read" : "sent";
}

/** One message, under its day if it is that day's first. Only one's own says how far it has got. */
export function Bubble({ message, own, day }: { message: ThreadMessage; own: boolean; day?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, createdAt, unsent } = message;
  const time = formatTime(createdAt);
  const tone = unsent && (unsent.error ? "danger" : "warning");
  return (
    <View>
      {!!day && (
        <Text variant="overline" muted centered role="heading" aria-level={2} style={styles.day}>
          {day}
        </Text>
      )}
      <View testID="message" style={[styles.message, own ? styles.right : styles.left]}>
        <View style={[styles.bubble, own ? styles.own : styles.theirs]}>
          <Text selectable style={own && styles.ownText}>
            {text}
          </Text>
        </View>
        <Text variant="caption" muted tone={tone} style={styles.state}>
          {own ? `${time} · ${t(`messages.${stateOf(message)}`)}` : time}
        </Text>
        {!!unsent?.error && <Refused opId={unsent.opId} error={unsent.error} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  day: { paddingTop: space.sm, paddingBottom: space.md },
  message: { maxWidth: "86%", gap: space.xs },
  left: { alignSelf: "flex-start", alignItems: "flex-start" },
  right: { alignSelf: "flex-end", alignItems: "flex-end" },
  bubble: { maxWidth: "100%", paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  own: { backgroundColor: tones.primary.ink, borderBottomRightRadius: 6 },
  theirs: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline, borderBottomLeftRadius: 6 },
  ownText: { color: tones.primary.onInk },
  state: { paddingHorizontal: space.xs },
}));
