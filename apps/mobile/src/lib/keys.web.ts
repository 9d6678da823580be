import type { KeyActions } from "./keys";

export function listenForKeys(actions: KeyActions): () => void {
  const onKey = (event: KeyboardEvent): void => {
    const action = actions[event.key];
    // With a modifier, these are the browser's own zoom and history keys.
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  };
  document.addEventListener("keydown", onKey);
  return () => document.removeEventListener("keydown", onKey);
}
