/** A keyboard's way back is Escape. */
export function onBack(handle: () => void): () => void {
  const onKey = ({ key, target }: KeyboardEvent): void => {
    // An open dialog takes Escape for itself.
    if (key === 'Escape' && !(target as Element).closest('[aria-modal]')) handle();
  };
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}
