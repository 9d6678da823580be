import type { ReactNode } from "react";
import { Button, Notice, Screen, toast, useLeaveGuard } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useAppNavigation } from "@/navigation/routes";

interface CorrectionFrameProps {
  title: string;
  subtitle?: string;
  saveLabel: string;
  savedMessage: string;
  dirty: boolean;
  /** Calls `done` once it has saved. What it throws is shown above the button. */
  onSave: (done: () => void) => Promise<void>;
  children: ReactNode;
}

export function CorrectionFrame({
  saveLabel,
  savedMessage,
  dirty,
  onSave,
  ...screen
}: CorrectionFrameProps): ReactNode {
  const navigation = useAppNavigation();
  const allowLeaving = useLeaveGuard(dirty);
  const done = (): void => {
    toast(savedMessage);
    allowLeaving();
    navigation.goBack();
  };
  const save = useCommand(() => onSave(done), { toastErrors: false });
  return (
    <Screen
      {...screen}
      footer={
        <>
          {!!save.error && <Notice tone="danger" message={save.error} />}
          <Button large label={saveLabel} busy={save.busy} onPress={save.run} />
        </>
      }
    />
  );
}
