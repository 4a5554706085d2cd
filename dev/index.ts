import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import * as Font from 'expo-font';

import { DesktopShell } from './panel/DesktopShell';

async function startApp(): Promise<void> {
  await Promise.all([
    // Skia's modules read the CanvasKit global when they are evaluated, so it loads before them.
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
    // A phone has this font in its native bundle.
    Font.loadAsync({ MaterialDesignIcons: iconFont }),
  ]);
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
