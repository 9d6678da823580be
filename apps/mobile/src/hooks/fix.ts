import { type Fix, FIX_PATIENCE_MS, GOOD_FIX_M, STALE_FIX_MS } from "@fieldvisit/shared";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { describeError } from "@/i18n";
import { location } from "@/lib/location";
import type { LocationBlock } from "@/lib/locationPort";

interface Progress {
  /** The best fresh position so far. */
  fix?: Fix;
  block?: LocationBlock;
  error?: string;
  /** The search has run out of patience. It carries on all the same. */
  slow?: boolean;
}

export interface FixSearch extends Progress {
  /** `fix`, once it is accurate enough to use without asking. */
  goodFix: Fix | undefined;
  retry: () => void;
}

/** For this long, a more accurate position beats a newer one. */
const HOLD_BEST_MS = 10_000;

function improved(progress: Progress, next: Fix): Progress {
  if (Date.now() - Date.parse(next.at) > STALE_FIX_MS) return progress;
  const { fix } = progress;
  const holds = fix && fix.accuracyM < next.accuracyM && Date.parse(next.at) - Date.parse(fix.at) < HOLD_BEST_MS;
  return holds ? progress : { fix: next, slow: progress.slow };
}

/**
 * Looks for the device's position for as long as its component is mounted. `FixStatus` shows how that is going.
 * With `ask: false` the system prompts for permission only on `retry`.
 */
export function useFixSearch({ ask = true, paused = false } = {}): FixSearch {
  const [attempt, setAttempt] = useState({ ask });
  const [progress, setProgress] = useState<Progress>({});

  useEffect(() => {
    if (paused) return;
    const stop = new AbortController();
    location.watch(
      {
        onFix: (fix) => setProgress((before) => improved(before, fix)),
        onBlock: (block) => setProgress({ block }),
        onError: (error) => setProgress({ error: describeError(error), slow: true }),
      },
      { ask: attempt.ask, signal: stop.signal },
    );
    const patience = setTimeout(() => setProgress((before) => ({ ...before, slow: true })), FIX_PATIENCE_MS);
    return () => {
      stop.abort();
      clearTimeout(patience);
    };
  }, [attempt, paused]);

  const restart = useCallback((ask: boolean) => {
    setProgress({});
    setAttempt({ ask });
  }, []);

  // Back from the settings. It must not ask: closing the system's prompt is a return to the foreground too.
  const blocked = progress.block !== undefined;
  useEffect(() => {
    if (!blocked) return;
    const subscription = AppState.addEventListener("change", (state) => state === "active" && restart(false));
    return () => subscription.remove();
  }, [blocked, restart]);

  const goodFix = progress.fix && progress.fix.accuracyM <= GOOD_FIX_M ? progress.fix : undefined;
  return { ...progress, goodFix, retry: () => restart(true) };
}
