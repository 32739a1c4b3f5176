import { useState } from 'react';

/** State that starts empty each time a sheet opens, and stays as it is while the sheet slides away. */
export function useSheetState<T>(visible: boolean) {
  const [value, setValue] = useState<T>();
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) setValue(undefined);
  }
  return [value, setValue] as const;
}
