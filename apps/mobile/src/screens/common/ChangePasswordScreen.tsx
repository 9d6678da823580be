import { noContent } from "@fieldvisit/device";
import { passwordChangeRequest } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Card, FormText, Notice, Screen, toast, useLeaveGuard } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(passwordChangeRequest),
    defaultValues: { current: "", next: "" },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const submit = handleSubmit(async (json) => {
    await api.request("/auth/password", noContent, { json });
    toast(t("account.passwordChanged"));
    allowLeaving();
    navigation.goBack();
  });
  const save = useCommand(() => submit(), { toastErrors: false });
  return (
    <Screen
      title={t("account.changePassword")}
      footer={
        <>
          {!!save.error && <Notice tone="danger" message={save.error} />}
          <Button large label={t("common.save")} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <Card>
        <FormText
          control={control}
          name="current"
          label={t("account.currentPassword")}
          password
          autoComplete="current-password"
        />
        <FormText
          control={control}
          name="next"
          label={t("account.newPassword")}
          hint={t("account.newPasswordHint")}
          password
          autoComplete="new-password"
        />
      </Card>
    </Screen>
  );
}
