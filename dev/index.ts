import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

import { DesktopShell } from './panel/DesktopShell';

async function startApp(): Promise<void> {
  // Skia's modules read the CanvasKit global when they are evaluated, so it loads first.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  const { registerApp } = await import('./registerApp');
  registerApp();
}

const isDesktop = window.matchMedia('(min-width: 800px) and (pointer: fine)').matches;

// The shell loads this page again in a phone-sized frame, where `isDesktop` is false.
if (isDesktop) {
  registerRootComponent(DesktopShell);
} else {
  void startApp();
}
