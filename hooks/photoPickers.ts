import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { i18n } from '../locales/i18n';
import type { PickedFile } from '../services/import/pickedFiles';

function listLibraryFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }, index) => ({
    uri,
    name: fileName ?? i18n.t('import.unnamedFile', { position: index + 1 }),
  }));
}

/** Resolves to an empty list when the picker is dismissed. */
export async function pickLibraryFiles(): Promise<PickedFile[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    // With these three options the picker copies the file instead of re-encoding it.
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return listLibraryFiles(result);
}

/** Returns, once, what was picked while Android had destroyed the app's activity. */
export async function takePendingLibraryFiles(): Promise<PickedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? listLibraryFiles(result) : [];
}

/** Resolves to an empty list when the picker is dismissed. */
export async function pickDocumentFiles(): Promise<PickedFile[]> {
  // There is no `type` filter, because the systems derive a file's type from its name. Copying is
  // off, because Android would copy on its main thread and iOS hands over a copy in any case.
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return assets ?? [];
}
