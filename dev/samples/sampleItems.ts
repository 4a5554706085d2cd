import type { ItemSeed } from './seedItems';

/** Two active items, which leaves room for a third under the free cap, and one archived item. */
export const SAMPLE_ITEMS: ItemSeed[] = [
  {
    title: 'Navy striped cotton top',
    photoCount: 4,
    garment: { shape: 'shirt', fabricColor: '#1F3A68', stripeColor: '#F2EEE4' },
    facts: {
      brand: 'Harbour Row',
      size: 'M',
      material: '100% cotton',
      condition: 'like_new',
      measurements: [
        { name: 'pitToPit', isCustom: false, value: 20.5, unit: 'in' },
        { name: 'length', isCustom: false, value: 27, unit: 'in' },
      ],
      privateNotes: 'Bin A4',
    },
  },
  {
    title: 'Green linen midi dress',
    photoCount: 2,
    garment: { shape: 'dress', fabricColor: '#2F6B4F' },
    facts: { brand: 'Fernleigh', size: '10/12', material: 'Linen', condition: 'new_with_tags' },
  },
  {
    title: 'Straight-leg jeans',
    status: 'archived',
    photoCount: 3,
    garment: { shape: 'trousers', fabricColor: '#3C5F8C' },
    facts: { size: 'W32 L30', condition: 'good', conditionNote: 'Light fading at the knees' },
  },
];
