/** Has the browser ask before the page is closed or reloaded, until the returned function is called. Phones cannot. */
export const askBeforeUnload = (): (() => void) => () => undefined;
