/** The browser's font size setting, as it was when the page loaded. */
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useSystemTextScale(): number {
  return SCALE;
}
