import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { create } from "zustand";
import { makeStyles, radius, space } from "@/theme";
import { Button } from "./Button";
import { ModalWindow } from "./ModalWindow";
import { Scrim } from "./Scrim";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useQuestion = create<{ asked?: Question & { resolve: (confirmed: boolean) => void } }>(() => ({}));

function answer(confirmed: boolean): void {
  useQuestion.getState().asked?.resolve(confirmed);
  useQuestion.setState({ asked: undefined });
}

/** Asks in a dialog, from anywhere: `if (await confirm({ title, confirmLabel })) ...`. A newer question cancels an open one. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

export const useIsAsking = (): boolean => useQuestion(({ asked }) => asked !== undefined);

/** Draws the question that `confirm` asked. */
export function ConfirmDialog(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { asked } = useQuestion();
  if (!asked) return null;
  const cancel = (): void => answer(false);
  return (
    <ModalWindow aria-label={asked.title} onRequestClose={cancel}>
      <View style={styles.centre} onAccessibilityEscape={cancel}>
        <BlurView intensity={12} tint="dark" style={StyleSheet.absoluteFill} />
        <Scrim onPress={cancel} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Stack gap="sm">
            <Text variant="title" role="heading" aria-level={2}>
              {asked.title}
            </Text>
            {!!asked.message && <Text muted>{asked.message}</Text>}
          </Stack>
          <View style={styles.buttons}>
            <Button
              variant="soft"
              tone="neutral"
              label={asked.cancelLabel ?? t("common.cancel")}
              onPress={cancel}
              style={styles.button}
            />
            <Button
              tone={asked.destructive ? "danger" : "primary"}
              label={asked.confirmLabel}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </ModalWindow>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  centre: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: space.xl, paddingVertical: 56 },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 400,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { padding: space.xxl, gap: space.xxl },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
}));
