import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/lib/runtime/runtime';

/**
 * Removes the photo that a phone keeps when the app is killed in mid-reading. A browser keeps none.
 * If it was killed behind the camera, the user is taken back to the reader instead.
 */
export function PhotoSweeper() {
  const { photos } = useServices();
  useEffect(() => {
    if (Platform.OS === 'web') return;
    photos
      .recover()
      .finally(() => (photos.hasRecovered() ? router.navigate('/palm') : photos.discardAll()))
      .catch(() => undefined);
  }, [photos]);
  return null;
}
