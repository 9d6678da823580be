import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { IconButton, toastError, useLeaveGuard } from "@/components/ui";
import { useFieldStyles } from "@/components/ui/Field";
import { useDevice } from "@/hooks/device";
import { space, useTheme } from "@/theme";
import { composerProps } from "./composerProps";

export function Composer({ toUserId, onSent }: { toUserId: string; onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const field = useFieldStyles();
  const { queue, newId } = useDevice();
  const [draft, setDraft] = useState("");
  const [focused, setFocused] = useState(false);
  const text = draft.trim();
  useLeaveGuard(text !== "");

  // Emptied at once, so that typing can go on during the save, and given back if the save fails.
  function send(): void {
    if (!text) return;
    setDraft("");
    queue.save("message", newId(), { toUserId, text }).then(onSent, (error: unknown) => {
      setDraft((typedSince) => draft + typedSince);
      toastError(error);
    });
  }

  const { style, ...platformProps } = composerProps(send);
  return (
    <View style={[field.box, focused && field.focused, styles.box]}>
      <TextInput
        multiline
        aria-label={t("messages.composer")}
        placeholder={t("messages.composer")}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        {...platformProps}
        value={draft}
        onChangeText={setDraft}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[field.input, styles.input, style]}
      />
      <IconButton variant="solid" icon={SendHorizontal} label={t("messages.send")} disabled={!text} onPress={send} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "flex-end", paddingVertical: space.xs },
  input: { maxHeight: 128, alignSelf: "center", paddingVertical: space.sm },
});
