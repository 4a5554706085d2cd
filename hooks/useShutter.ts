import type { CameraView } from 'expo-camera';
import { type RefObject, useRef, useState } from 'react';

import { AppError } from '../types/errors';
import { playHaptic } from './haptics';
import { useCameraSettings } from './useCameraSettings';
import { useCountdown } from './useCountdown';
import { useFeedback } from './useFeedback';

const CAPTURE_JPEG_QUALITY = 0.95;
/** A capture lasts at least this long, so the second tap of a double tap hits a disabled shutter. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export interface Shutter {
  /** Null unless the timer is running. */
  remainingSeconds: number | null;
  isCapturing: boolean;
  releaseShutter(): void;
  cancelCountdown(): void;
}

export function useShutter(
  cameraRef: RefObject<CameraView | null>,
  onCaptured: (photoUri: string) => void,
): Shutter {
  const { timerSeconds } = useCameraSettings().cameraSettings;
  const { showError } = useFeedback();
  const [isCapturing, setIsCapturing] = useState(false);
  // Two taps can arrive before the render that disables the shutter.
  const isCapturingRef = useRef(false);

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current || isCapturingRef.current) {
      return;
    }
    isCapturingRef.current = true;
    setIsCapturing(true);
    const minimumDuration = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    try {
      const { uri } = await cameraRef.current.takePictureAsync({ quality: CAPTURE_JPEG_QUALITY });
      playHaptic('success');
      await minimumDuration;
      onCaptured(uri);
    } catch (cause) {
      // Closing the camera aborts a capture in progress, which is not a failure.
      if (cameraRef.current) {
        showError(new AppError('captureFailed', { cause }));
      }
    }
    isCapturingRef.current = false;
    setIsCapturing(false);
  }

  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(capturePhoto);

  return {
    remainingSeconds,
    isCapturing,
    cancelCountdown,
    releaseShutter: () => (timerSeconds > 0 ? startCountdown(timerSeconds) : void capturePhoto()),
  };
}
