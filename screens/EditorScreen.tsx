import { useItem } from '../hooks/useItem';
import type { ScreenProps } from '../navigation/types';
import { findPhoto } from '../utils/itemPhotos';
import { EditorLoader } from './components/editor/EditorLoader';

export const EditorScreen = ({ route }: ScreenProps<'Editor'>) => {
  const { itemId, photoId } = route.params;
  const item = useItem(itemId);
  const photo = item && findPhoto(item, photoId);
  return photo ? <EditorLoader key={photoId} itemId={itemId} photo={photo} /> : null;
};
