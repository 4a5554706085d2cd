import type { Item } from '../types/item';
import { getSlotState } from './checklist';

/**
 * Returns the slot for the next photo of one import. The first photo goes to `startSlotId`. Later
 * ones fill the pending slots from there, wrapping around; once none is left they join the first.
 */
export function getImportSlotId(
  item: Item,
  startSlotId: string | undefined,
  importedCount: number,
): string | undefined {
  if (startSlotId !== undefined && importedCount === 0) {
    return startSlotId;
  }
  const startIndex = item.slots.findIndex((slot) => slot.id === startSlotId) + 1;
  const orderedSlots = [...item.slots.slice(startIndex), ...item.slots.slice(0, startIndex)];
  return orderedSlots.find((slot) => getSlotState(item, slot) === 'pending')?.id ?? startSlotId;
}
