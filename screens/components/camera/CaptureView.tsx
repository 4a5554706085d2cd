import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { useCameraOverlay } from '../../../hooks/useCameraOverlay';
import { useCameraSettings } from '../../../hooks/useCameraSettings';
import type { ShotSequence } from '../../../hooks/useShotSequence';
import { useShutter } from '../../../hooks/useShutter';
import type { Item, ShotSlot } from '../../../types/item';
import { CameraLayout } from './CameraLayout';
import { CameraToggles } from './CameraToggles';
import { Countdown } from './Countdown';
import { OverlayBar } from './OverlayBar';
import { OverlayImage } from './OverlayImage';
import { OverlayPhotoGrid } from './OverlayPhotoGrid';
import { ShutterBar } from './ShutterBar';
import { ThirdsGrid } from './ThirdsGrid';
import { type CameraStatus, Viewfinder } from './Viewfinder';

interface CaptureViewProps {
  item: Item;
  slot: ShotSlot;
  sequence: ShotSequence;
  onCaptured: (photoUri: string) => void;
  onImport: () => void;
}

function getHintKey(slot: ShotSlot, isRetaking: boolean, isWaitingForSave: boolean) {
  if (isWaitingForSave) {
    return 'saving';
  }
  if (isRetaking) {
    return 'retake';
  }
  return slot.isWholeGarment ? 'wholeGarment' : 'closeUp';
}

export const CaptureView = ({ item, slot, sequence, onCaptured, onImport }: CaptureViewProps) => {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('starting');
  const { isGridVisible, isOverlayEnabled } = useCameraSettings().cameraSettings;
  const overlay = useCameraOverlay(item, slot, sequence.isShootAll);
  const shutter = useShutter(cameraRef, onCaptured);

  // Shoot All saves in the background, so that the next shot does not wait.
  const isWaitingForSave = sequence.isSaving && !sequence.isShootAll;
  const isBusy = shutter.isCapturing || shutter.remainingSeconds !== null || isWaitingForSave;
  const shotPosition = { position: item.slots.indexOf(slot) + 1, total: item.slots.length };

  const importButton = (
    <IconButton
      icon="image-multiple-outline"
      color="text"
      label={t('camera.import')}
      isDisabled={isBusy || sequence.isRetaking}
      onPress={onImport}
    />
  );
  const guides = (
    <>
      {isOverlayEnabled && overlay.overlayPhoto && (
        <OverlayImage
          key={overlay.overlayPhoto.photo.id}
          overlayPhoto={overlay.overlayPhoto}
          opacity={overlay.opacity}
          quarterTurns={overlay.quarterTurns}
        />
      )}
      {isGridVisible && <ThirdsGrid />}
    </>
  );

  return (
    <CameraLayout
      title={slot.name}
      subtitle={sequence.isShootAll ? t('camera.shotPosition', shotPosition) : undefined}
      headerAction={importButton}
    >
      <Viewfinder
        cameraRef={cameraRef}
        status={cameraStatus}
        onStatusChange={setCameraStatus}
        guides={guides}
      >
        {shutter.remainingSeconds === null ? (
          <CameraToggles onToggleOverlay={overlay.toggleOverlay} />
        ) : (
          <Countdown
            remainingSeconds={shutter.remainingSeconds}
            onCancel={shutter.cancelCountdown}
          />
        )}
      </Viewfinder>
      {isOverlayEnabled && cameraStatus !== 'failed' && <OverlayBar overlay={overlay} />}
      <ShutterBar
        hint={t(`camera.hint.${getHintKey(slot, sequence.isRetaking, isWaitingForSave)}`)}
        sequence={sequence}
        isCameraReady={cameraStatus === 'ready'}
        isBusy={isBusy}
        onShutterPress={shutter.releaseShutter}
      />
      <Sheet
        hasOwnList
        isVisible={overlay.isPickerVisible}
        title={t('camera.overlay.pickerTitle')}
        onClose={overlay.closePicker}
      >
        <OverlayPhotoGrid onChoose={overlay.choosePhoto} onClose={overlay.closePicker} />
      </Sheet>
    </CameraLayout>
  );
};
