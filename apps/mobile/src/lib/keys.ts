/** What each key does, by the browser's name for it. */
export type KeyActions = Partial<Record<string, () => void>>;

/** Phones have no keys to listen for. Returns a function that stops listening. */
export const listenForKeys: (actions: KeyActions) => () => void = () => () => undefined;
