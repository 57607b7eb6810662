export { AppRoot as default } from '@/components/shell/AppRoot';
export { TroubleScreen as ErrorBoundary } from '@/components/shell/TroubleScreen';
