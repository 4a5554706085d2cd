import { i18n } from '../locales/i18n';
import { foldText } from './text';

/** Returns the UI text for a `name` that is blank or repeats one of `takenNames`. */
export function getNameError(
  field: 'templateName' | 'shotName' | 'brand',
  name: string,
  takenNames: string[],
): string | undefined {
  if (name.trim() === '') {
    return i18n.t(`templates.errors.${field}.blank`);
  }
  return takenNames.map(foldText).includes(foldText(name))
    ? i18n.t(`templates.errors.${field}.duplicate`)
    : undefined;
}
