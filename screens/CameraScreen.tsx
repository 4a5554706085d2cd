import { StyleSheet, View } from 'react-native';

import { PhotoImportOverlays } from '../components/PhotoImportOverlays';
import { Spinner } from '../components/Spinner';
import { useBlockingActivity } from '../hooks/useBlockingActivity';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useItem } from '../hooks/useItem';
import { usePhotoImport } from '../hooks/usePhotoImport';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { useShotSequence } from '../hooks/useShotSequence';
import type { ScreenProps } from '../navigation/types';
import type { Item, ShotSlot } from '../types/item';
import { CameraLayout } from './components/camera/CameraLayout';
import { CaptureView } from './components/camera/CaptureView';
import { PermissionExplanation } from './components/camera/PermissionExplanation';
import { ShotSummary } from './components/camera/ShotSummary';

interface ItemCameraProps {
  item: Item;
  slotId: string | undefined;
}

const ItemCamera = ({ item, slotId }: ItemCameraProps) => {
  const navigation = useRootNavigation();
  const access = useCameraAccess();
  const sequence = useShotSequence(item, slotId);
  useBlockingActivity(true);

  function closeAfterSingleShot(): void {
    // The seller may have closed the camera while the photo was being saved.
    if (!sequence.isShootAll && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function saveShot(slot: ShotSlot, photoUri: string): Promise<void> {
    if (await sequence.saveShot(slot, photoUri)) {
      closeAfterSingleShot();
    }
  }

  const photoImport = usePhotoImport(item.id, { onImported: closeAfterSingleShot });

  function renderSlot(slot: ShotSlot) {
    const startImport = () => photoImport.startImport(slot.id);
    if (access.status === undefined) {
      return (
        <CameraLayout title={slot.name}>
          <Spinner size="large" style={styles.fill} />
        </CameraLayout>
      );
    }
    if (access.status !== 'granted') {
      return (
        <PermissionExplanation
          slotName={slot.name}
          isUndetermined={access.status === 'undetermined'}
          onRequestPermission={access.requestPermission}
          onOpenSettings={access.openSettings}
          onImport={startImport}
        />
      );
    }
    return (
      <CaptureView
        item={item}
        slot={slot}
        sequence={sequence}
        onCaptured={(photoUri) => void saveShot(slot, photoUri)}
        onImport={startImport}
      />
    );
  }

  return (
    <View role="main" style={styles.fill}>
      {sequence.currentSlot ? (
        renderSlot(sequence.currentSlot)
      ) : (
        <ShotSummary item={item} sequence={sequence} />
      )}
      <PhotoImportOverlays photoImport={photoImport} />
    </View>
  );
};

export const CameraScreen = ({ route }: ScreenProps<'Camera'>) => {
  const item = useItem(route.params.itemId);
  return item ? <ItemCamera item={item} slotId={route.params.slotId} /> : null;
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
