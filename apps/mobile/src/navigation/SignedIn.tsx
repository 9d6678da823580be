import { type Device, isSharingExplained, type Reader } from "@fieldvisit/device";
import type { User } from "@fieldvisit/shared";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useLayoutEffect, useState } from "react";
import { ErrorState, Screen } from "@/components/ui";
import { useOpeningAgendaRead } from "@/hooks/agenda";
import { createQueryClient, DeviceContext, followDevice, useDeviceQuery, UserContext } from "@/hooks/device";
import { useMaterialDownloads } from "@/hooks/materials";
import { useAutomaticSync, useSyncStatus } from "@/hooks/sync";
import { FirstSyncScreen } from "@/screens/auth/FirstSyncScreen";
import { SharingIntroScreen } from "@/screens/auth/SharingIntroScreen";
import { AppNavigator } from "./AppNavigator";

const signedInUser = (db: Reader): Promise<User> => db.me();

function Workspace(): ReactNode {
  useAutomaticSync();
  const me = useDeviceQuery(signedInUser);
  const explained = useDeviceQuery(isSharingExplained);
  // Begun with the navigator's first render, each step of this read would wait behind it.
  const agendaRead = useOpeningAgendaRead();
  useMaterialDownloads(me.data?.role === "rep");
  const hasSynced = useSyncStatus((status) => status.checkpoint.lastSyncAt !== undefined);
  if (!hasSynced) return <FirstSyncScreen />;
  if (!me.data || !agendaRead) {
    return <Screen>{me.error && <ErrorState error={me.error} onRetry={() => void me.refetch()} />}</Screen>;
  }
  if (me.data.role === "rep" && !explained.data) return explained.isPending ? <Screen /> : <SharingIntroScreen />;
  return (
    <UserContext value={me.data}>
      <AppNavigator />
    </UserContext>
  );
}

/** Each sign-in gets its own query cache, so one user never sees what another has read. */
export function SignedIn({ device }: { device: Device }): ReactNode {
  const [client] = useState(createQueryClient);
  useLayoutEffect(() => followDevice(client, device), [client, device]);
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={client}>
        <Workspace />
      </QueryClientProvider>
    </DeviceContext>
  );
}
