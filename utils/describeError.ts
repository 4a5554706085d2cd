import { i18n } from '../locales/i18n';
import { AppError } from '../types/errors';

export function describeError(error: unknown): string {
  if (error instanceof AppError) {
    return i18n.t(`errors.${error.code}`, { replace: error.params });
  }
  return i18n.t('errors.unexpected');
}
