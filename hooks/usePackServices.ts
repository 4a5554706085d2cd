import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { SkParagraphBuilder } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { useMemo } from 'react';

import { useServices } from '../contexts/AppContext';
import { createPromoParagraphBuilder } from '../imaging/promoCard';
import type { Services } from '../services/interfaces';
import type { PackServices } from '../services/pack/packImages';
import type { SkiaApi } from '../types/skia';

let paragraphBuilder: SkParagraphBuilder | undefined;

/** Loads the fonts on first use. The work queue ensures that calls never overlap. */
async function loadPromoParagraphBuilder(skia: SkiaApi): Promise<SkParagraphBuilder> {
  if (!paragraphBuilder) {
    const assets = await Asset.loadAsync([Inter_400Regular, Inter_700Bold]);
    const fonts = await Promise.all(
      assets.map((asset) => skia.Data.fromURI(asset.localUri ?? asset.uri)),
    );
    paragraphBuilder = createPromoParagraphBuilder(skia, fonts);
  }
  return paragraphBuilder;
}

export function usePackServices(): Services & PackServices {
  const services = useServices();
  return useMemo(
    () => ({
      ...services,
      loadPromoParagraphBuilder: () => loadPromoParagraphBuilder(services.skia),
    }),
    [services],
  );
}
