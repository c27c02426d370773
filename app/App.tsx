import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAsync } from '@/hooks/use-async';
import { ServicesContext } from '@/providers/services.context';
import { ThemeProvider } from '@/providers/theme.provider';
import { FONT_ASSETS } from '@/services/assets/font-assets';
import type { Services } from '@/services/services.types';
import { RootNavigator } from './navigation/RootNavigator';
import { OpenFailedScreen } from './OpenFailedScreen';
import type { Runtime } from './runtime/create-runtime';
import { RuntimeProvider } from './runtime/runtime.provider';

interface Props {
  services: Services;
  open: () => Promise<Runtime>;
  Frame: ComponentType<PropsWithChildren>;
}

export function App({ services, open, Frame }: Props): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const { value: runtime, error, reload } = useAsync(open);
  const isReady = (fontsLoaded || fontError !== null) && (runtime !== undefined || error !== undefined);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          {runtime ? (
            <RuntimeProvider runtime={runtime}>
              <Frame>
                <RootNavigator />
              </Frame>
            </RuntimeProvider>
          ) : (
            <ThemeProvider appearance="system">
              <OpenFailedScreen error={error} onRetry={reload} />
            </ThemeProvider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
