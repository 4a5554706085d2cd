import { i18n } from '../locales/i18n';
import { foldText } from './text';

/** Returns the UI text for a `name` that is blank or repeats one of `existingNames`. */
export function getNameError(
  field: 'templateName' | 'shotName' | 'brand',
  name: string,
  existingNames: string[],
): string | undefined {
  if (name.trim() === '') {
    return i18n.t(`templates.errors.${field}.blank`);
  }
  return existingNames.map(foldText).includes(foldText(name))
    ? i18n.t(`templates.errors.${field}.duplicate`)
    : undefined;
}
