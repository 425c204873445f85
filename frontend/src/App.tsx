import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashGuard } from './components/CrashGuard.tsx';
import { FeedbackProvider } from './components/Feedback.tsx';
import { CalendarTheme } from './components/fields/Calendar.tsx';
import { RuntimeContext, useAppSelector } from './hooks/useRuntime.ts';
import { Navigation } from './navigation/Navigation.tsx';
import type { Services } from './services/services.ts';
import { createRuntime } from './store/runtime.ts';

void preventAutoHideAsync();

function WhenReady(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const ready = useAppSelector(({ session }) => session.ready) && (fontsLoaded || !!fontError);
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);
  return ready ? <Navigation /> : null;
}

export function App({ services }: { services: Services }): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => void runtime.session.restore().catch(console.error), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <CalendarTheme>
            <CrashGuard>
              <FeedbackProvider>
                <WhenReady />
              </FeedbackProvider>
            </CrashGuard>
          </CalendarTheme>
        </SafeAreaProvider>
      </Provider>
    </RuntimeContext>
  );
}
