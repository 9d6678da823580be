/** Chromium takes a quick stroke for a fling even where nothing scrolls, and drops the next tap as the one that stops it. */
export function keepStrokes(view: HTMLElement | null): void {
  view?.addEventListener("touchmove", (event) => event.preventDefault(), { passive: false });
}
