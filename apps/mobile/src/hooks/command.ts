import { useRef, useState } from "react";
import { describeError } from "@/i18n";
import { toast } from "@/components/ui";

export interface Command<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
  /** Why the last run failed, in the user's words. */
  error: string | undefined;
}

/** A write that a tap starts. Taps while it runs are ignored. A failure is toasted, unless the caller shows `error` itself. */
export function useCommand<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { toastErrors = true } = {},
): Command<Args> {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await action(...args);
      setState({ busy: false });
    } catch (thrown) {
      const error = describeError(thrown);
      setState({ busy: false, error });
      if (toastErrors) toast(error, "danger");
    }
    running.current = false;
  }

  return { run: (...args) => void run(...args), busy: state.busy, error: state.error };
}
