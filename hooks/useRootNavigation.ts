import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '../navigation/types';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
