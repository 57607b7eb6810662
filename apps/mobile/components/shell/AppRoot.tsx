import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ICON_FONT } from '@/components/ui/Icon';
import { usePalette } from '@/constants/theme';
import { RuntimeContext, startRuntime, type Runtime } from '@/hooks/runtime';
import { i18n } from '@/locales/i18n';
import { LockGate } from './LockGate';
import { ScreenStack } from './ScreenStack';
import { OtherTabScreen, TroubleScreen } from './TroubleScreen';

void preventAutoHideAsync();

type Start = { runtime: Runtime | null } | { error: unknown };

function Started({ start, retry }: { start: Start; retry(): void }): ReactElement {
  if ('error' in start) return <TroubleScreen error={start.error} retry={retry} />;
  if (!start.runtime) return <OtherTabScreen retry={retry} />;
  return (
    <RuntimeContext value={start.runtime}>
      <QueryClientProvider client={start.runtime.queries}>
        <LockGate>
          <ScreenStack />
        </LockGate>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function AppRoot(): ReactElement {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...ICON_FONT });
  const [start, setStart] = useState<Start | null>(null);
  // Screens call `t` directly, so a change of language draws them all anew.
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const ready = start !== null && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (!start)
      startRuntime().then(
        (runtime) => setStart({ runtime }),
        (error: unknown) => setStart({ error }),
      );
  }, [start]);
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: usePalette().page }}>
      <StatusBar style="auto" />
      {ready && <Started key={language} start={start} retry={() => setStart(null)} />}
    </GestureHandlerRootView>
  );
}
