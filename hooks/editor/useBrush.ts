import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { BrushMode } from '../../types/edit';

/** In points on the screen. */
export const BRUSH_DIAMETERS = { minimum: 4, initial: 32, maximum: 100 } as const;

export type Brush = ReturnType<typeof useBrush>;

export function useBrush() {
  const [mode, setMode] = useState<BrushMode | null>(null);
  const [diameter, setDiameter] = useState<number>(BRUSH_DIAMETERS.initial);
  /** Also follows the size slider during a drag. */
  const liveDiameter = useSharedValue(diameter);
  useEffect(() => liveDiameter.set(diameter), [diameter, liveDiameter]);
  return { mode, setMode, diameter, setDiameter, liveDiameter };
}
