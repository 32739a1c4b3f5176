import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/lib/runtime/runtime';

/** Removes the photo that a phone keeps when the app is killed in mid-reading. A browser keeps none. */
export function PhotoSweeper() {
  const { photos } = useServices();
  useEffect(() => {
    if (Platform.OS !== 'web') photos.discardAll().catch(() => undefined);
  }, [photos]);
  return null;
}
