import { i18n } from '../../locales/i18n';
import type { ExportSettings } from '../../types/preferences';
import { formatFactLines, getAttributeLines, getFactLines } from '../../utils/publicFacts';
import type { PackSource } from './packSource';

interface PackTextFile {
  fileName: string;
  text: string;
}

const PROMO_FACT_KEYS = ['brand', 'size', 'condition'];

function getDetailsText({ title, facts }: PackSource): string {
  const titleLines = title ? [{ label: i18n.t('export.titleLabel'), value: title }] : [];
  return formatFactLines([...titleLines, ...getFactLines(facts)]);
}

/** The text files that `settings` include, except those that would be empty. */
export function listPackTextFiles(source: PackSource, settings: ExportSettings): PackTextFile[] {
  return [
    { fileName: 'listing.txt', text: settings.includeText ? source.listingText : '' },
    { fileName: 'details.txt', text: settings.includeDetails ? getDetailsText(source) : '' },
  ].filter((file) => file.text.trim() !== '');
}

export function getPromoSubtitle({ facts }: PackSource): string {
  return getAttributeLines(facts)
    .filter((line) => PROMO_FACT_KEYS.includes(line.key))
    .map((line) => (line.key === 'brand' ? line.value : formatFactLines([line])))
    .join('  ·  ');
}
