import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { useStorageUsed } from '../hooks/useStorageUsed';
import type { ScreenProps } from '../navigation/types';
import { AboutGroup } from './components/settings/AboutGroup';
import { CleanUpGroup } from './components/settings/CleanUpGroup';
import { DefaultsGroup } from './components/settings/DefaultsGroup';
import { SubscriptionGroup } from './components/settings/SubscriptionGroup';

export const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>) => {
  const { t } = useTranslation();
  const storageUsed = useStorageUsed();

  return (
    <Screen
      title={t('settings.title')}
      headerActions={
        <Button
          variant="plain"
          icon="help-circle-outline"
          label={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      }
    >
      <ScreenScrollView>
        <SubscriptionGroup />
        <DefaultsGroup />
        <CleanUpGroup />
        <ListGroup title={t('settings.data.title')}>
          <ListRow
            icon="backup-restore"
            label={t('settings.data.backup')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow icon="harddisk" label={t('settings.data.storageUsed')} value={storageUsed} />
        </ListGroup>
        <AboutGroup />
      </ScreenScrollView>
    </Screen>
  );
};
