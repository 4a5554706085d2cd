import { type RefCallback, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface ChainedInputProps extends Pick<
  TextInputProps,
  'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing' | 'onFocus'
> {
  ref: RefCallback<TextInput>;
}

export interface FocusChain {
  /** The field that was focused last. It outlasts a blur, so that a field's keys stay tappable. */
  activeKey: string | undefined;
  getInputProps(key: string): ChainedInputProps;
}

/** Makes the keyboard's Next key move through the inputs in the order of `keys`. */
export function useFocusChain(keys: readonly string[]): FocusChain {
  const inputsRef = useRef(new Map<string | undefined, TextInput | null>());
  const [activeKey, setActiveKey] = useState<string>();

  return {
    activeKey,
    getInputProps: (key) => ({
      ref: (input) => {
        inputsRef.current.set(key, input);
      },
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onFocus: () => setActiveKey(key),
      onSubmitEditing: () => inputsRef.current.get(keys[keys.indexOf(key) + 1])?.focus(),
    }),
  };
}
