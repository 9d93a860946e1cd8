import type { SystemAppearance } from './appearance';

/** The language also decides where the browser breaks Thai lines, and how a screen reader speaks. */
export function applyAppearance({ scheme, ground, language }: SystemAppearance): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.backgroundColor = ground;
}
