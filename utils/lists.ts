/** Returns a copy of `elements` in which the element at `sourceIndex` is at `targetIndex`. */
export function moveElement<Element>(
  elements: readonly Element[],
  sourceIndex: number,
  targetIndex: number,
): Element[] {
  const result = [...elements];
  result.splice(targetIndex, 0, ...result.splice(sourceIndex, 1));
  return result;
}

/** Replaces the element that has the id of `element`, or appends `element`. */
export function upsertById<Element extends { id: string }>(
  elements: readonly Element[],
  element: Element,
): Element[] {
  return elements.some(({ id }) => id === element.id)
    ? elements.map((existing) => (existing.id === element.id ? element : existing))
    : [...elements, element];
}

export function removeById<Element extends { id: string }>(
  elements: readonly Element[],
  id: string | undefined,
): Element[] {
  return elements.filter((element) => element.id !== id);
}
