import { useLocalSearchParams, useRoute, type UnknownOutputParams } from 'expo-router';
import { useEffect } from 'react';
import { perRuntime, useRuntime } from '@/lib/runtime/runtime';

const lastParamsOf = perRuntime(() => new Map<string, UnknownOutputParams>());

/** Notes the open screen's link, which holds choices such as the year and the ceremony. */
export function LastLinkKeeper() {
  const lastParams = lastParamsOf(useRuntime());
  const path = `/${useRoute().name.replace(/\/index$/, '')}`;
  const params = useLocalSearchParams();
  useEffect(() => void lastParams.set(path, params), [lastParams, params, path]);
  return null;
}

/** Gives the link that opens a screen as the user left it. */
export function useLastLink() {
  const lastParams = lastParamsOf(useRuntime());
  return (pathname: string) => ({ pathname, params: lastParams.get(pathname) });
}
