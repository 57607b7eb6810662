// What only a browser window needs. A phone runs one copy of the app and has no page to reload.

export async function claimStorage(): Promise<boolean> {
  return true;
}

export function warnBeforeUnload(): () => void {
  return () => undefined;
}

export const reloadPage: (() => void) | null = null;
