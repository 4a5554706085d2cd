import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ToolButton } from '../../../components/ToolButton';
import { SPACING } from '../../../constants/theme';
import type { Editor } from '../../../hooks/editor/useEditor';

const MODES = [
  { name: 'cutout', icon: 'content-cut' },
  { name: 'background', icon: 'format-color-fill' },
  { name: 'crop', icon: 'crop-rotate' },
  { name: 'tone', icon: 'tune-variant' },
] as const;

export type EditorMode = (typeof MODES)[number]['name'];

interface EditorToolbarProps {
  editor: Editor;
  mode: EditorMode;
  onModeChange: (mode: EditorMode) => void;
}

export const EditorToolbar = ({ editor, mode, onModeChange }: EditorToolbarProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <View role="tablist" aria-label={t('editor.modes.label')} style={styles.modes}>
        {MODES.map(({ name, icon }) => (
          <ToolButton
            key={name}
            role="tab"
            icon={icon}
            label={t(`editor.modes.${name}`)}
            isSelected={name === mode}
            onPress={() => onModeChange(name)}
          />
        ))}
      </View>
      <View style={styles.history}>
        <IconButton
          icon="undo"
          color="text"
          label={t('editor.undo')}
          isDisabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <IconButton
          icon="redo"
          color="text"
          label={t('editor.redo')}
          isDisabled={!editor.canRedo}
          onPress={editor.redo}
        />
        <IconButton
          icon="restore"
          color="error"
          label={t('editor.reset')}
          isDisabled={!editor.canReset}
          onPress={editor.resetRecipe}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // On a narrow phone the history buttons wrap to a row above the modes.
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    padding: SPACING.xs,
  },
  // Without a height, Yoga measures this row at full width and reserves a second, empty row.
  modes: { flexDirection: 'row', flexGrow: 1, height: 52 },
  history: { flexDirection: 'row', alignItems: 'center' },
});
