import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FREE_ACTIVE_ITEM_LIMIT } from '../../../constants/limits';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';
import type { OpenedBackup } from '../../../services/backup/openBackup';
import { RESTORE_MODES, type RestoreMode } from '../../../types/backup';
import { describeBackupContents, formatBackupDate } from '../../../utils/describeBackup';
import type { RestorePlan } from '../../../utils/restorePlan';

const COUNT_NAMES = {
  merge: ['added', 'updated', 'kept'],
  replace: ['added', 'updated', 'removed'],
} as const;

interface RestorePreviewProps {
  backup: OpenedBackup;
  plan: RestorePlan;
  mode: RestoreMode;
  onModeChange: (mode: RestoreMode) => void;
}

export const RestorePreview = ({ backup, plan, mode, onModeChange }: RestorePreviewProps) => {
  const { t } = useTranslation();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const { counts } = plan;

  return (
    <ScreenScrollView>
      <Card title={describeBackupContents(backup.manifest.items)}>
        <AppText variant="secondary" color="textSecondary">
          {t('backup.restore.createdAt', { date: formatBackupDate(backup.manifest.createdAt) })}
        </AppText>
        <SegmentedControl
          label={t('backup.restore.modeTitle')}
          options={RESTORE_MODES.map((value) => ({
            value,
            label: t(`backup.restore.mode.${value}`),
          }))}
          value={mode}
          onChange={onModeChange}
        />
        <AppText variant="secondary">{t(`backup.restore.modeDescription.${mode}`)}</AppText>
      </Card>
      {counts.archived > 0 && (
        <Notice
          icon="archive-outline"
          title={t('backup.restore.overCapTitle', { count: counts.archived })}
          message={t('backup.restore.overCap', { limit: FREE_ACTIVE_ITEM_LIMIT })}
        >
          <Button
            variant="secondary"
            label={t('billing.restore.action')}
            onPress={restorePurchases}
            isBusy={isRestoring}
            isCompact
          />
        </Notice>
      )}
      <ListGroup title={t('backup.restore.changesTitle')}>
        {COUNT_NAMES[mode].map((name) => (
          <ListRow
            key={name}
            label={t(`backup.restore.counts.${name}`)}
            value={t('common.itemCount', { count: counts[name] })}
            isDestructive={name === 'removed' && counts.removed > 0}
          />
        ))}
      </ListGroup>
      {counts.copied > 0 && (
        <Notice kind="info" message={t('backup.restore.copied', { count: counts.copied })} />
      )}
    </ScreenScrollView>
  );
};
