import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

type AsyncState<Value> =
  { status: 'loading' | 'failed'; value?: undefined } | { status: 'loaded'; value: Value };

/** Calls `loadValue` whenever the screen gains focus. `loadValue` must be referentially stable. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>) {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });

  const refreshValue = useCallback(() => {
    loadValue().then(
      (value) => setState({ status: 'loaded', value }),
      () => setState({ status: 'failed' }),
    );
  }, [loadValue]);
  useFocusEffect(refreshValue);

  function retryLoad(): void {
    setState({ status: 'loading' });
    refreshValue();
  }

  return { ...state, retryLoad };
}
