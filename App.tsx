import '@/global.css';

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontAssets } from '@/fonts';
import { RuntimeContext } from '@/hooks/useRuntime';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/platform/services';
import { runtimeFor, type Runtime } from '@/runtime';
import { LaunchScreen } from '@/screens/launch/LaunchScreen';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [launching, setLaunching] = useState(true);
  const fontsSettled = fontsLoaded || fontError !== null;

  useEffect(() => {
    void runtimeFor(services).then(setRuntime);
  }, [services]);

  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <View aria-hidden={launching} collapsable={false} className="flex-1 bg-ground">
        {runtime && fontsSettled && (
          <RuntimeContext value={runtime}>
            <AppNavigation />
          </RuntimeContext>
        )}
      </View>
      {launching && fontsSettled && (
        <LaunchScreen
          animatesNatively={services.animatesNatively}
          onDone={() => setLaunching(false)}
        />
      )}
    </SafeAreaProvider>
  );
}
