import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { useCopyText } from '../../../hooks/useCopyText';
import type { Facts } from '../../../types/facts';
import { getFactLines, getPublicFacts } from '../../../utils/publicFacts';

interface FactCopyListProps {
  facts: Facts;
}

export const FactCopyList = ({ facts }: FactCopyListProps) => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const lines = getFactLines(getPublicFacts(facts));
  if (lines.length === 0) {
    return null;
  }

  return (
    <ListGroup title={t('item.text.facts')}>
      {lines.map(({ key, label, value }) => (
        <Touchable
          key={key}
          aria-label={t('item.text.copyFact', { name: label, value })}
          onPress={() => copyText(label, value)}
        >
          <ListRow
            label={label}
            value={value}
            trailing={<Icon name="content-copy" size={20} color="primary" />}
          />
        </Touchable>
      ))}
    </ListGroup>
  );
};
