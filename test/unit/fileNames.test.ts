import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getPackFileName, getPhotoFileName, getUniqueFileName } from '../../utils/fileNames';

const UNSAFE_NAME_PATTERN = /[\p{C}\s/\\:*?"<>|#%]|^\.|^(con|prn|aux|nul|com\d|lpt\d)\./iu;

describe('getPhotoFileName', () => {
  test.each([
    [0, 'Front', '01_front.jpg'],
    [3, 'Care label', '04_care-label.jpg'],
    [6, '', '07_photo.jpg'],
    [11, '👗❤️', '12_photo.jpg'],
    [0, 'Спереди', '01_спереди.jpg'],
    [0, 'タグ', '01_タグ.jpg'],
    [0, 'पीछे', '01_पीछे.jpg'],
    [0, '../Hem / cuff', '01_hem-cuff.jpg'],
  ])('index %i with slot %j is %s', (index, slotName, expected) => {
    expect(getPhotoFileName(index, slotName, 'jpeg')).toBe(expected);
  });
});

describe('getPackFileName', () => {
  test.each([
    ['Levi’s 501 W32/L30 #2 100%', 'levis-501-w32-l30-2-100.zip'],
    ['Sézane', 'sézane.zip'],
    ['', 'listing.zip'],
    ['CON', 'listing.zip'],
  ])('%j is %s', (title, expected) => {
    expect(getPackFileName(title)).toBe(expected);
  });

  test('any title gives a safe name of at most 255 bytes', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 2000, size: 'max' }), (title) => {
        const fileName = getPackFileName(title);
        expect(fileName).not.toMatch(UNSAFE_NAME_PATTERN);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
    );
  });
});

describe('getUniqueFileName', () => {
  test('numbers a name that exists in another case', () => {
    expect(getUniqueFileName('tee.zip', ['Tee.zip', 'tee-2.zip'])).toBe('tee-3.zip');
  });

  test('never repeats a name within a batch', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('Tee', 'tee', 'Tee 2', 'tee-2-2', '')), (titles) => {
        const names: string[] = [];
        for (const title of titles) {
          names.push(getUniqueFileName(getPackFileName(title), names));
        }
        expect(new Set(names).size).toBe(titles.length);
      }),
    );
  });
});
