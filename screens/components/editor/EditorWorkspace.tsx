import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BusyOverlay } from '../../../components/BusyOverlay';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { MAX_CONTENT_WIDTH, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useBrush } from '../../../hooks/editor/useBrush';
import { useEditor } from '../../../hooks/editor/useEditor';
import type { EditorSource } from '../../../hooks/editor/useEditorSource';
import { useLiveScene } from '../../../hooks/editor/useLiveScene';
import { useExportSettings } from '../../../hooks/useExportSettings';
import type { Photo } from '../../../types/item';
import { BackgroundPanel } from './BackgroundPanel';
import { CropPanel } from './CropPanel';
import { CutoutPanel } from './CutoutPanel';
import { EditorCanvas } from './EditorCanvas';
import { type EditorMode, EditorToolbar } from './EditorToolbar';
import { ExportRatioButton } from './ExportRatioButton';
import { TonePanel } from './TonePanel';

/** Fits every panel, so that the photo does not move when the mode changes. */
const PANEL_MIN_HEIGHT = 160;

interface EditorWorkspaceProps {
  itemId: string;
  photo: Photo;
  source: EditorSource;
}

export const EditorWorkspace = ({ itemId, photo, source }: EditorWorkspaceProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [mode, setMode] = useState<EditorMode>('cutout');
  const brush = useBrush();
  const editor = useEditor(itemId, photo, source.savedRecipe);
  const modeView = mode === 'crop' ? 'crop' : 'result';
  const view = brush.mode ? 'brush' : modeView;
  const { settings, setSettings } = useExportSettings(itemId);
  const liveScene = useLiveScene(photo, editor.recipe, view, settings);

  const changeMode = (nextMode: EditorMode) => {
    brush.setMode(null);
    setMode(nextMode);
  };

  return (
    <Screen
      title={t('editor.title')}
      backControl="close"
      headerActions={
        <Button
          label={t('common.save')}
          isCompact
          isBusy={editor.isSaving}
          onPress={editor.saveAndLeave}
          style={styles.saveButton}
        />
      }
      overlay={
        editor.cutoutTask && (
          <BusyOverlay
            title={editor.cutoutTask.title}
            subtitle={t('editor.cutout.busyDetail')}
            onCancel={editor.cutoutTask.onCancel}
          />
        )
      }
    >
      <View style={styles.canvasArea}>
        <EditorCanvas
          image={source.image}
          liveScene={liveScene}
          brush={brush}
          canCompare={mode !== 'crop'}
          onEdit={editor.editRecipe}
        />
        {view === 'result' && (
          <ExportRatioButton
            ratio={settings.ratio}
            onChange={(ratio) => setSettings({ ...settings, ratio })}
          />
        )}
      </View>
      <View style={styles.column}>
        <EditorToolbar editor={editor} mode={mode} onModeChange={changeMode} />
      </View>
      <View style={[styles.panelArea, { paddingBottom: insets.bottom }]}>
        <View style={[styles.column, styles.panel]}>
          {mode === 'cutout' && <CutoutPanel editor={editor} brush={brush} />}
          {mode === 'background' && <BackgroundPanel editor={editor} liveScene={liveScene} />}
          {mode === 'crop' && <CropPanel editor={editor} liveScene={liveScene} />}
          {mode === 'tone' && <TonePanel editor={editor} liveScene={liveScene} />}
        </View>
      </View>
    </Screen>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    saveButton: { paddingHorizontal: SPACING.xl },
    canvasArea: { flex: 1, backgroundColor: colors.background },
    column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
    panelArea: { backgroundColor: colors.card },
    panel: {
      justifyContent: 'center',
      gap: SPACING.sm,
      minHeight: PANEL_MIN_HEIGHT,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
  });
