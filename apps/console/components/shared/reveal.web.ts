/** A browser scrolls a refused field into view, but not the error that then appears under it. */
export function revealBesideFocus(error: HTMLElement | null): void {
  if (error?.parentElement?.contains(document.activeElement)) error.scrollIntoView({ block: 'nearest' });
}
