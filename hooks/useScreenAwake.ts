import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { ignoreError } from '../utils/ignoreError';

/** Prevents auto-lock while `isActive` is true. The work continues if the system refuses. */
export function useScreenAwake(isActive: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  }, [isActive, tag]);
}
