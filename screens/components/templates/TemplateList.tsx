import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useTemplates } from '../../../hooks/useTemplates';
import { getDefaultTemplate } from '../../../utils/defaultPreferences';
import { describeTemplateSlots } from '../../../utils/templates';
import { EditableCard } from './EditableCard';
import { ReorderButtons } from './ReorderButtons';

export const TemplateList = () => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { customTemplates, deleteTemplate, moveTemplate } = useTemplates();
  const defaultTemplate = getDefaultTemplate();

  return (
    <>
      <Card title={defaultTemplate.name} detail={t('templates.template.builtIn')}>
        <AppText variant="secondary" color="textSecondary">
          {describeTemplateSlots(defaultTemplate)}
        </AppText>
      </Card>
      {customTemplates.map((template, index) => (
        <EditableCard
          key={template.id}
          name={template.name}
          detail={t('templates.template.shotCount', { count: template.slots.length })}
          description={describeTemplateSlots(template)}
          deleteMessage={t('templates.template.deleteMessage')}
          onEdit={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
          onDelete={() => deleteTemplate(template.id)}
        >
          {customTemplates.length > 1 && (
            <ReorderButtons
              name={template.name}
              index={index}
              rowCount={customTemplates.length}
              onMove={moveTemplate}
            />
          )}
        </EditableCard>
      ))}
      {customTemplates.length === 0 && <Notice message={t('templates.template.emptyTip')} />}
    </>
  );
};
