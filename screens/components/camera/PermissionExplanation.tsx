import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { CameraLayout } from './CameraLayout';

const BENEFIT_KEYS = ['checklistBenefit', 'framingBenefit'] as const;

interface PermissionExplanationProps {
  slotName: string;
  /** Whether the system's own prompt has not been answered yet. */
  isUndetermined: boolean;
  onRequestPermission: () => void;
  onOpenSettings: () => void;
  onImport: () => void;
}

export const PermissionExplanation = ({
  slotName,
  isUndetermined,
  onRequestPermission,
  onOpenSettings,
  onImport,
}: PermissionExplanationProps) => {
  const { t } = useTranslation();

  const buttons = (
    <>
      {isUndetermined && (
        <Button label={t('camera.permission.allow')} onPress={onRequestPermission} />
      )}
      <Button
        variant={isUndetermined ? 'secondary' : 'primary'}
        label={t('common.openSettings')}
        onPress={onOpenSettings}
      />
      <Button variant="secondary" label={t('camera.import')} onPress={onImport} />
    </>
  );

  return (
    <CameraLayout title={slotName} footer={buttons}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.icon}>
          <Icon name="camera-off-outline" size={80} color="primary" />
        </View>
        <AppText role="heading" aria-level={2} variant="title" isCentered>
          {t('camera.permission.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('camera.permission.message')}
        </AppText>
        {BENEFIT_KEYS.map((key) => (
          <View key={key} style={styles.benefit}>
            <Icon name="check-circle" size={20} color="success" />
            <AppText style={styles.benefitText}>{t(`camera.permission.${key}`)}</AppText>
          </View>
        ))}
        <Notice kind="info" icon="shield-check-outline" message={t('camera.permission.privacy')} />
      </ScrollView>
    </CameraLayout>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  icon: { alignItems: 'center' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
});
