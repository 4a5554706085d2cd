import { useTranslation } from 'react-i18next';

import { useFocusChain } from '../../hooks/useFocusChain';
import { CONDITIONS, type Facts } from '../../types/facts';
import { getMeasurementKey, listMeasurements } from '../../utils/measurements';
import { type RecentFacts, SUGGESTED_FACT_NAMES } from '../../utils/recentFacts';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { TextField } from '../TextField';
import { MeasurementsCard } from './MeasurementsCard';
import { SuggestionField } from './SuggestionField';

interface FactsFormProps {
  facts: Facts;
  /** Offered as chips, and never filled in automatically. */
  recentFacts?: RecentFacts;
  onChange: (facts: Facts) => void;
}

/** The cards for an item's or a preset's public facts. */
export const FactsForm = ({ facts, recentFacts, onChange }: FactsFormProps) => {
  const { t } = useTranslation();
  const focusChain = useFocusChain([
    ...SUGGESTED_FACT_NAMES,
    ...listMeasurements(facts.measurements, facts.unit).map(getMeasurementKey),
    'conditionNote',
  ]);
  const patchFacts = (patch: Partial<Facts>) => onChange({ ...facts, ...patch });

  return (
    <>
      <Card title={t('facts.details')} detail={t('facts.optional')}>
        {SUGGESTED_FACT_NAMES.map((name) => (
          <SuggestionField
            key={name}
            {...focusChain.getInputProps(name)}
            label={t(`facts.fields.${name}`)}
            value={facts[name] ?? ''}
            recentValues={recentFacts?.[name] ?? []}
            autoCapitalize={name === 'material' ? 'sentences' : 'words'}
            autoCorrect={false}
            onChangeText={(text) => patchFacts({ [name]: text || undefined })}
          />
        ))}
      </Card>
      <MeasurementsCard facts={facts} focusChain={focusChain} onChange={patchFacts} />
      <Card title={t('facts.fields.condition')}>
        <ChipRow>
          {CONDITIONS.map((condition) => (
            <Chip
              key={condition}
              label={t(`facts.conditions.${condition}`)}
              isSelected={facts.condition === condition}
              onPress={() =>
                patchFacts({ condition: facts.condition === condition ? undefined : condition })
              }
            />
          ))}
        </ChipRow>
        <TextField
          {...focusChain.getInputProps('conditionNote')}
          label={t('facts.fields.conditionNote')}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          value={facts.conditionNote ?? ''}
          onChangeText={(text) => patchFacts({ conditionNote: text || undefined })}
        />
      </Card>
    </>
  );
};
