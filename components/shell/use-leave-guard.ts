import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

type Ask = (goOn: () => void) => void;

let guard: Ask | undefined;

/** For a way out that takes several navigation steps, of which the navigator would hold back only one. */
export function leaveOrAsk(leave: () => void) {
  if (guard) guard(leave);
  else leave();
}

/** Stops a screen with something unsaved from being left. `ask` is given the way to leave after all. */
export function useLeaveGuard(unsaved: boolean, ask: Ask) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => ask(() => navigation.dispatch(data.action)));

  useEffect(() => {
    if (!unsaved) return;
    guard = ask;
    return () => {
      guard = undefined;
    };
  }, [unsaved, ask]);

  // When a page is closed or reloaded, only the browser itself can ask.
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const hold = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', hold);
    return () => window.removeEventListener('beforeunload', hold);
  }, [unsaved]);
}
