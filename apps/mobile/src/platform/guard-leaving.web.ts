let guard: { address: string; onBack(): void } | undefined;

// Added as the code loads, since it must hear of a step through the history before the router does.
window.addEventListener('popstate', (event) => {
  if (!guard) return;
  event.stopImmediatePropagation();
  if (location.href === guard.address) guard.onBack();
  else history.forward();
});

/** The browser warns before the tab is closed. Its Back button is undone, and `onBack` is called instead. */
export function guardLeaving(onBack: () => void): () => void {
  const own = (guard = { address: location.href, onBack });
  const warn = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => {
    if (guard === own) guard = undefined;
    window.removeEventListener('beforeunload', warn);
  };
}
