import { router } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back leaves the app when no screen lies beneath, as after a link. This runs `goUp` instead. */
export function useSystemBack(goUp: (() => void) | undefined) {
  useEffect(() => {
    if (!goUp || Platform.OS === 'web') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      goUp();
      return true;
    });
    return () => listener.remove();
  }, [goUp]);
}
