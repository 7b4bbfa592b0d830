import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** The latest mounted caller takes Android's Back. */
export function useBack(handler) {
  const onBack = useEffectEvent(handler);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
