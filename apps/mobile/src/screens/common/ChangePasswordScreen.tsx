import { noContent } from "@fieldvisit/device";
import { passwordChangeRequest } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/forms/FormScreen";
import { Card, FormText } from "@/components/ui";
import { useDevice } from "@/hooks/device";

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const form = useForm({ resolver: zodResolver(passwordChangeRequest), defaultValues: { current: "", next: "" } });
  const { control } = form;
  return (
    <FormScreen
      title={t("account.changePassword")}
      savedMessage={t("account.passwordChanged")}
      form={form}
      onSave={(json) => api.request("/auth/password", noContent, { json })}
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
    </FormScreen>
  );
}
