import { t } from '@/locales/i18n';

/** Long enough for the page that a reload replaces to let go. */
const HANDOVER_MS = 1500;

/** Whether this tab may open the database. Only one can. */
export function claimStorage(): Promise<boolean> {
  if (!isSecureContext) throw new Error(t('shell.insecure'));
  void navigator.storage.persist();
  return new Promise((resolve) => {
    const holdForGood = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request('household.db', { signal: AbortSignal.timeout(HANDOVER_MS) }, holdForGood)
      .catch(() => resolve(false));
  });
}

/** Returns the function that lifts the warning. */
export function warnBeforeUnload(): () => void {
  const warn = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
}

/** The router follows the browser's Back without asking the screen, so it is stopped before it starts. */
export function catchBrowserBack(onBack: () => void): () => void {
  const hold = (event: NavigateEvent): void => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  };
  window.navigation?.addEventListener('navigate', hold);
  return () => window.navigation?.removeEventListener('navigate', hold);
}

export const reloadPage: (() => void) | null = () => location.reload();
