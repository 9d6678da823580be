import { loginRequest, serverAddress } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import LogIn from "lucide-react-native/icons/log-in";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, FormText, Hero, Notice, Screen, Stack } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { canChooseServer } from "@/lib/serverAddress";
import { type SignInHints, startSession } from "@/stores/session";
import { space } from "@/theme";

const schema = loginRequest.extend({ serverUrl: serverAddress });

export function SignInScreen({ hints, expired }: { hints: SignInHints; expired: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...hints, password: "" },
  });
  const signIn = useCommand(() => handleSubmit(({ password, ...typed }) => startSession(typed, password))(), {
    toastErrors: false,
  });
  return (
    <Screen
      footer={
        <Stack style={styles.narrow}>
          {!!signIn.error && <Notice tone="danger" message={signIn.error} />}
          <Button large icon={LogIn} label={t("account.signIn")} busy={signIn.busy} onPress={signIn.run} />
        </Stack>
      }
    >
      <Stack gap="lg" style={[styles.narrow, styles.centred]}>
        <Hero overline={t("account.tagline")} title={t("common.appName")} subtitle={t("account.welcome")} />
        {expired && <Notice tone="warning" message={t("account.expired")} />}
        <Card>
          <FormText
            control={control}
            name="email"
            label={t("account.email")}
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="username"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => setFocus("password")}
          />
          <FormText
            control={control}
            name="password"
            label={t("account.password")}
            password
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={signIn.run}
          />
          {canChooseServer && (
            <FormText
              control={control}
              name="serverUrl"
              label={t("account.server")}
              hint={t("account.serverHint")}
              keyboardType="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </Card>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrow: { width: "100%", maxWidth: 440, alignSelf: "center" },
  centred: { marginVertical: "auto", paddingTop: space.lg },
});
