import { jsonAs, knownUsers } from "@fieldvisit/device";
import { field, newUserRequest, type User, userRecord } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { FormScreen } from "@/components/forms/FormScreen";
import { WithRecord } from "@/components/forms/WithRecord";
import { Card, FormChips, FormSelect, FormSwitch, FormText, Notice } from "@/components/ui";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { useIsOnline } from "@/hooks/sync";
import type { ScreenProps } from "@/navigation/routes";

const userReply = z.object({ user: userRecord });
const newUser = newUserRequest.extend({ active: z.boolean() });
const changedUser = newUser.extend({ password: field.newPassword.or(z.literal("")) });

function UserForm({ user }: { user?: User }): ReactNode {
  const { t } = useTranslation();
  const { api, sync } = useDevice();
  const online = useIsOnline();
  const blank = { name: "", email: "", role: "rep", territory: "", supervisorId: null, active: true } as const;
  const form = useForm({
    resolver: zodResolver(user ? changedUser : newUser),
    defaultValues: { ...(user ?? blank), password: "" },
  });
  const { control, formState } = form;
  const { dirtyFields } = formState;
  const role = useWatch({ control, name: "role" });
  const supervisors = (useDeviceQuery(knownUsers).data ?? [])
    .filter((other) => other.role === "supervisor" && other.id !== user?.id)
    .map(({ id, name, territory, active }) => ({ value: id, label: name, detail: territory, disabled: !active }));

  async function save(values: z.output<typeof changedUser>): Promise<void> {
    // Only what was changed, so that another administrator's edit of the rest stands.
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields));
    await (user
      ? api.request(`/users/${user.id}`, jsonAs(userReply), { method: "PATCH", json: changes })
      : api.request("/users", jsonAs(userReply), { json: values }));
    await sync.now();
  }

  return (
    <FormScreen title={t(user ? "admin.users.edit" : "admin.users.add")} form={form} onSave={save}>
      {!online && <Notice tone="warning" message={t("admin.users.needsConnection")} />}
      <Card>
        <FormText control={control} name="name" label={t("admin.name")} autoCapitalize="words" />
        <FormText
          control={control}
          name="email"
          label={t("account.email")}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
        />
        <FormChips
          control={control}
          name="role"
          label={t("admin.users.role")}
          options={field.role.options.map((value) => ({ value, label: t(`account.roles.${value}`) }))}
        />
        {role === "rep" && (
          <FormSelect
            clearable
            control={control}
            name="supervisorId"
            label={t("account.roles.supervisor")}
            options={supervisors}
          />
        )}
        <FormText
          control={control}
          name="territory"
          label={t("admin.users.territory")}
          hint={t("admin.users.territoryHint")}
        />
      </Card>
      <Card divided>
        <FormText
          password
          control={control}
          name="password"
          label={t(user ? "account.newPassword" : "account.password")}
          hint={t(user ? "admin.users.resetHint" : "admin.users.passwordHint")}
          autoComplete="new-password"
        />
        {user && (
          <FormSwitch control={control} name="active" label={t("admin.active")} hint={t("admin.users.activeHint")} />
        )}
      </Card>
    </FormScreen>
  );
}

export function UserFormScreen({ route }: ScreenProps<"UserForm">): ReactNode {
  return (
    <WithRecord collection="users" id={route.params?.userId}>
      {(user) => <UserForm user={user} />}
    </WithRecord>
  );
}
