import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useBackupHistory } from '../../../hooks/useBackupHistory';
import { useBackupSize } from '../../../hooks/useBackupSize';
import type { Item } from '../../../types/item';
import {
  describeBackupContents,
  formatBackupDate,
  formatByteCount,
} from '../../../utils/describeBackup';

interface BackupStatusProps {
  items: ReadonlyMap<string, Item>;
}

export const BackupStatus = ({ items }: BackupStatusProps) => {
  const { t } = useTranslation();
  const { lastBackupAt, changedItemCount } = useBackupHistory();
  const sizeBytes = useBackupSize(items);
  const hasChanges = lastBackupAt !== undefined && changedItemCount > 0;

  return (
    <ListGroup>
      <ListRow
        label={t('backup.status.lastBackup')}
        value={lastBackupAt ? formatBackupDate(lastBackupAt) : t('backup.status.never')}
        description={
          hasChanges ? t('backup.status.changedSince', { count: changedItemCount }) : undefined
        }
      />
      <ListRow
        label={t('backup.status.size')}
        value={sizeBytes === undefined ? t('backup.status.measuring') : formatByteCount(sizeBytes)}
        description={describeBackupContents([...items.values()])}
      />
    </ListGroup>
  );
};
