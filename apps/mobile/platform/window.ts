// What only a browser window needs. A phone runs one copy of the app and has no page to reload.

export async function claimStorage(): Promise<boolean> {
  return true;
}

/** Calls `onBack` in place of the browser's own Back. Returns the function that stops doing so. */
export const catchBrowserBack: (onBack: () => void) => () => void = () => () => undefined;

export function warnBeforeUnload(): () => void {
  return () => undefined;
}

export const reloadPage: (() => void) | null = null;
