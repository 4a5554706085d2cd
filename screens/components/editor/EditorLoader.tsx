import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Spinner } from '../../../components/Spinner';
import { useEditorSource } from '../../../hooks/editor/useEditorSource';
import { useRecipeSaver } from '../../../hooks/editor/useRecipeSaver';
import { useFeedback } from '../../../hooks/useFeedback';
import type { Photo } from '../../../types/item';
import { describeError } from '../../../utils/describeError';
import { DEFAULT_RECIPE, hasMask } from '../../../utils/edit';
import { EditorWorkspace } from './EditorWorkspace';

interface EditorLoaderProps {
  itemId: string;
  photo: Photo;
}

export const EditorLoader = ({ itemId, photo }: EditorLoaderProps) => {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { state, reload } = useEditorSource(itemId, photo);
  const { isSaving, saveRecipe } = useRecipeSaver(itemId, photo);

  /** Recovers a photo whose mask or stroke file is lost. */
  const discardEdit = async () => {
    const isConfirmed = await confirm({
      title: t('editor.discardEdit.title'),
      message: t('editor.discardEdit.message'),
      confirmLabel: t('editor.reset'),
      isDestructive: true,
    });
    if (isConfirmed) {
      saveRecipe(DEFAULT_RECIPE, reload);
    }
  };

  if (state.status === 'loaded') {
    return <EditorWorkspace itemId={itemId} photo={photo} source={state.source} />;
  }
  return (
    <Screen title={t('editor.title')} backControl="close">
      {state.status === 'loading' ? (
        <Spinner size="large" style={styles.spinner} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="image-off-outline"
            title={t('editor.loadFailed')}
            message={describeError(state.error)}
            action={{ label: t('common.tryAgain'), onPress: reload }}
          />
          {hasMask(photo.edit) && (
            <Button
              variant="destructive"
              label={t('editor.discardEdit.action')}
              isBusy={isSaving}
              onPress={discardEdit}
            />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
