import fc from 'fast-check';
import { expect, test } from 'vitest';

import { moveElement } from '../../utils/lists';
import { validateTemplate } from '../../utils/templates';

function validateNames(name: string, slotNames: string[] = ['Front']) {
  const slots = slotNames.map((slotName) => ({ name: slotName, isWholeGarment: false }));
  return validateTemplate({ name, slots }, [{ name: 'Jeans' }]);
}

test.each([
  ['Shoes', undefined],
  ['👖'.repeat(40), undefined],
  ['  ', 'Give the template a name.'],
  [' jeans', 'Another template has this name.'],
  ['x'.repeat(41), 'Use up to 40 characters.'],
])('the template name "%s" has the error %s', (name, expectedError) => {
  expect(validateNames(name).nameError).toBe(expectedError);
});

test('each slot reports its own error', () => {
  expect(validateNames('Shoes', ['Sole', '', 'SOLE']).slotErrors).toEqual([
    undefined,
    'Name this shot, or delete it.',
    'An earlier shot has this name.',
  ]);
});

test('moving an element keeps the order of the others', () => {
  const elements = [0, 1, 2, 3, 4];
  fc.assert(
    fc.property(fc.nat(4), fc.nat(4), (sourceIndex, targetIndex) => {
      const movedElements = moveElement(elements, sourceIndex, targetIndex);
      expect(movedElements[targetIndex]).toBe(sourceIndex);
      expect(movedElements.toSpliced(targetIndex, 1)).toEqual(elements.toSpliced(sourceIndex, 1));
    }),
  );
});
