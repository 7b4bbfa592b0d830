import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { TapShield } from '../components/common/TapShield';
import { LayerHost } from '../components/layers/LayerHost';
import { CrashGuard } from '../components/shell/CrashGuard';
import { Presentation } from '../components/shell/Presentation';
import { ToastBar } from '../components/shell/ToastBar';
import { LayersContext } from '../contexts/LayersContext';
import { PlannerContext, useWatch } from '../contexts/PlannerContext';
import { useSettings } from '../hooks/useStored';
import { useToday } from '../hooks/useToday';
import { createLayerStack } from '../services/layerStack';
import { ScreenStack } from './ScreenStack';
import { Trouble } from './Trouble';

function OpenPlanner() {
  const settings = useSettings();
  const locale = useWatch('locale');
  const year = useToday().slice(0, 4);
  const [layers] = useState(createLayerStack);

  return (
    <Presentation settings={settings} locale={locale} year={year}>
      <LayersContext value={layers}>
        <TapShield>
          <LayerHost>
            <ScreenStack />
          </LayerHost>
          <ToastBar />
        </TapShield>
      </LayersContext>
    </Presentation>
  );
}

/** The planner runs outside the crash guard, so queued writes outlive a crashed screen. */
export function Root({ launch }) {
  const { planner, trouble, retry } = useSyncExternalStore(launch.subscribe, launch.get);

  useEffect(() => planner?.start(), [planner]);
  useEffect(() => {
    if (planner || trouble) hideSplash();
  }, [planner, trouble]);

  function afterCrash(remount) {
    function backToToday() {
      planner.dayView.showToday();
      remount();
    }
    return (
      <Trouble reason="crashed" settings={planner.store.get().settings} onRetry={backToToday} />
    );
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {trouble && <Trouble reason={trouble} onRetry={retry} />}
        {planner && (
          <CrashGuard fallback={afterCrash}>
            <PlannerContext value={planner}>
              <OpenPlanner />
            </PlannerContext>
          </CrashGuard>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
