export { HouseholdShell as default } from '@/components/shell/HouseholdShell';

// A screen opened by its address has the tabs under it, so Back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };
