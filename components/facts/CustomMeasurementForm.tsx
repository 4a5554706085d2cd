import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { foldText } from '../../utils/text';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface CustomMeasurementFormProps {
  existingNames: readonly string[];
  onAdd: (name: string) => void;
}

export const CustomMeasurementForm = ({ existingNames, onAdd }: CustomMeasurementFormProps) => {
  const { t } = useTranslation();
  // Undefined while the form is closed.
  const [draftName, setDraftName] = useState<string>();

  if (draftName === undefined) {
    return (
      <Button
        variant="plain"
        isCompact
        icon="plus"
        label={t('facts.custom.add')}
        onPress={() => setDraftName('')}
      />
    );
  }

  const name = draftName.trim();
  const isDuplicate = existingNames.some((existing) => foldText(existing) === foldText(name));
  const submitName = () => {
    if (isDuplicate) {
      return;
    }
    if (name !== '') {
      onAdd(name);
    }
    setDraftName(undefined);
  };

  return (
    <TextField
      label={t('facts.custom.name')}
      autoFocus
      enterKeyHint="next"
      submitBehavior="submit"
      value={draftName}
      onChangeText={setDraftName}
      onSubmitEditing={submitName}
      errorMessage={isDuplicate ? t('facts.custom.duplicate') : undefined}
      trailing={
        <Button
          variant="secondary"
          isCompact
          label={name === '' ? t('common.cancel') : t('facts.custom.confirm')}
          isDisabled={isDuplicate}
          onPress={submitName}
        />
      }
    />
  );
};
