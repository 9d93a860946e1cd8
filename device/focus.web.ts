/** Takes the keyboard to a view that has just appeared, until the returned function gives it back. */
export function lendFocus(view: HTMLElement): () => void {
  const lender = document.activeElement as HTMLElement | null;
  view.focus({ preventScroll: true });
  // The lender may be inert until the view has gone.
  return () => queueMicrotask(() => lender?.focus({ preventScroll: true }));
}
