import { i18n } from '../locales/i18n';
import type { Facts } from '../types/facts';
import type { Item } from '../types/item';
import {
  formatFactLines,
  getAttributeLines,
  getMeasurementLines,
  getPublicFacts,
} from './publicFacts';

type ListingSource = Pick<Item, 'facts' | 'listingText'>;

function generateListingText(facts: Facts): string {
  const publicFacts = getPublicFacts(facts);
  const attributeText = formatFactLines(getAttributeLines(publicFacts));
  const measurementText = formatFactLines(getMeasurementLines(publicFacts));
  const paragraphs = [
    attributeText,
    measurementText && `${i18n.t('facts.measurements')}\n${measurementText}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Unedited text follows the facts; edited text stays as it was written. */
export function getListingText({ facts, listingText }: ListingSource): string {
  return listingText.edited ? listingText.body : generateListingText(facts);
}

export function isListingTextOutdated({ facts, listingText }: ListingSource): boolean {
  return listingText.edited && listingText.generatedBody !== generateListingText(facts);
}

export function resetListingText(item: Item): Item {
  return { ...item, listingText: { edited: false } };
}

export function editListingText(item: Item, body: string): Item {
  const currentGeneratedBody = generateListingText(item.facts);
  if (body === currentGeneratedBody) {
    return resetListingText(item);
  }
  const { listingText } = item;
  const generatedBody = listingText.edited ? listingText.generatedBody : currentGeneratedBody;
  return { ...item, listingText: { edited: true, body, generatedBody } };
}

/** Keeps the edited text and marks it as checked against the current facts. */
export function acknowledgeFactChanges(item: Item): Item {
  return editListingText(resetListingText(item), getListingText(item));
}
