import { i18n } from '../locales/i18n';
import type { ShotTemplate } from '../types/preferences';
import { getNameError } from './nameValidation';
import { countCharacters } from './text';

export const MAX_TEMPLATE_SLOTS = 24;
const MAX_NAME_LENGTH = 40;

interface TemplateErrors {
  nameError: string | undefined;
  /** One entry for each slot. */
  slotErrors: (string | undefined)[];
}

export function validateTemplate(
  template: Pick<ShotTemplate, 'name' | 'slots'>,
  otherTemplates: Pick<ShotTemplate, 'name'>[],
): TemplateErrors {
  const otherTemplateNames = otherTemplates.map(({ name }) => name);
  const slotNames = template.slots.map(({ name }) => name);
  return {
    nameError:
      getLengthError(template.name) ??
      getNameError('templateName', template.name, otherTemplateNames),
    slotErrors: slotNames.map(
      (name, index) =>
        getLengthError(name) ?? getNameError('shotName', name, slotNames.slice(0, index)),
    ),
  };
}

function getLengthError(name: string): string | undefined {
  return countCharacters(name.trim()) > MAX_NAME_LENGTH
    ? i18n.t('templates.errors.nameTooLong', { maxLength: MAX_NAME_LENGTH })
    : undefined;
}

export function describeTemplateSlots(template: ShotTemplate): string {
  return template.slots.map(({ name }) => name).join(', ');
}
