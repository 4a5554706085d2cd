import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import {
  EXPORT_FIT_MODES,
  EXPORT_FORMATS,
  EXPORT_LONG_EDGES,
  EXPORT_RATIOS,
  type ExportSettings,
} from '../types/preferences';
import { allowsTransparency } from '../utils/exportSettings';
import { AppText } from './AppText';
import { ListGroup } from './ListGroup';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SwitchRow';

type ChoiceKey = 'ratio' | 'format' | 'longEdge' | 'fitMode';
type SwitchKey = Exclude<keyof ExportSettings, ChoiceKey>;

interface ExportOptionsProps {
  settings: ExportSettings;
  onChange: (settings: ExportSettings) => void;
  /** Whether any of the photos to export has a mask. */
  canBeTransparent: boolean;
}

export const ExportOptions = ({ settings, onChange, canBeTransparent }: ExportOptionsProps) => {
  const { t } = useTranslation();
  const isTransparencyOffered = canBeTransparent && allowsTransparency(settings);
  const getOptionLabel = (key: keyof ExportSettings) => t(`export.options.${key}`);

  const renderChoice = <Key extends ChoiceKey>(
    key: Key,
    values: readonly ExportSettings[Key][],
    formatValue: (value: ExportSettings[Key]) => string,
  ) => {
    const label = getOptionLabel(key);
    return (
      <View style={styles.choice}>
        <AppText style={styles.choiceLabel}>{label}</AppText>
        <SegmentedControl
          label={label}
          options={values.map((value) => ({ value, label: formatValue(value) }))}
          value={settings[key]}
          onChange={(value) => onChange({ ...settings, [key]: value })}
          style={styles.segments}
        />
      </View>
    );
  };

  const renderSwitch = (key: SwitchKey) => (
    <SwitchRow
      label={getOptionLabel(key)}
      description={t(`export.options.${key}Hint`)}
      value={settings[key]}
      onChange={(value) => onChange({ ...settings, [key]: value })}
    />
  );

  return (
    <View style={styles.groups}>
      <ListGroup footnote={t(`export.options.fitModeHints.${settings.fitMode}`)}>
        {renderChoice('ratio', EXPORT_RATIOS, String)}
        {renderChoice('format', EXPORT_FORMATS, (format) => t(`export.options.formats.${format}`))}
        {renderChoice('longEdge', EXPORT_LONG_EDGES, String)}
        {renderChoice('fitMode', EXPORT_FIT_MODES, (mode) => t(`export.options.fitModes.${mode}`))}
      </ListGroup>
      <ListGroup title={t('export.options.background')}>
        {renderSwitch('originalBackgrounds')}
        {isTransparencyOffered && renderSwitch('transparent')}
      </ListGroup>
      <ListGroup title={t('export.options.include')} footnote={t('export.privacy')}>
        {renderSwitch('includeText')}
        {renderSwitch('includeDetails')}
        {renderSwitch('promoCard')}
      </ListGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  groups: { gap: SPACING.md },
  choice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  choiceLabel: { minWidth: 92, fontSize: 17 },
  segments: { flexGrow: 1, flexBasis: 156 },
});
