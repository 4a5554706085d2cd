import type { Skia } from '@shopify/react-native-skia';

/** Passed as a parameter so that drawing code also runs in Node. */
export type SkiaApi = typeof Skia;
