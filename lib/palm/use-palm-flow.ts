import { useMachine } from '@xstate/react';
import { useEffect } from 'react';
import { formatterOf } from '@/lib/i18n/use-i18n';
import { perRuntime, useRuntime } from '@/lib/runtime/runtime';
import { historyOf } from './history';
import { createPalmMachine, discardPhotos } from './machine';
import { palmStrings } from './strings';

const machineOf = perRuntime((runtime) =>
  createPalmMachine(runtime.services, historyOf(runtime), () =>
    runtime.toasts.setState({ toast: { message: palmStrings[formatterOf(runtime).language].saved } }),
  ),
);

/** One run of the palm machine. Leaving the screen cancels its upload and removes its photo. */
export function usePalmFlow() {
  const runtime = useRuntime();
  useEffect(
    () => () => {
      runtime.services.photos.forgetRecovered();
      discardPhotos(runtime.services, historyOf(runtime));
    },
    [runtime],
  );
  return useMachine(machineOf(runtime));
}
