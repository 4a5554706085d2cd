import { type CSSProperties, useCallback, useState } from 'react';

import type { DevApi } from '../devApi';
import { DevPanel } from './DevPanel';
import { LabeledSelect } from './LabeledSelect';

const SCREEN_SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '320 × 568': { width: 320, height: 568 },
  '768 × 1024': { width: 768, height: 1024 },
};

type ScreenSizeName = keyof typeof SCREEN_SIZES;

/** Shows the app in a frame, so that its modals and window dimensions are those of a phone. */
export const DesktopShell = () => {
  const [screenSizeName, setScreenSizeName] = useState<ScreenSizeName>('390 × 844');
  const [devApi, setDevApi] = useState<DevApi>();

  const attachFrame = useCallback((frame: HTMLIFrameElement | null) => {
    frame?.addEventListener('appready', () => setDevApi(frame.contentWindow?.swingtagDev));
  }, []);

  return (
    <div style={styles.shell}>
      <iframe
        ref={attachFrame}
        title="Swingtag"
        src="/?frame"
        style={{ ...styles.frame, ...SCREEN_SIZES[screenSizeName] }}
      />
      <aside aria-label="Dev panel" style={styles.panel}>
        <h1 style={styles.heading}>Dev panel</h1>
        <LabeledSelect
          label="Screen"
          options={Object.keys(SCREEN_SIZES) as ScreenSizeName[]}
          value={screenSizeName}
          onChange={setScreenSizeName}
        />
        {devApi && <DevPanel devApi={devApi} />}
      </aside>
    </div>
  );
};

const styles = {
  shell: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    colorScheme: 'light dark',
    background: 'color-mix(in srgb, Canvas 88%, gray)',
    color: 'CanvasText',
    font: '14px system-ui, sans-serif',
  },
  frame: { maxHeight: 'calc(100vh - 40px)', border: '8px solid black', borderRadius: 28 },
  panel: {
    display: 'grid',
    gap: 12,
    width: 260,
    padding: 20,
    borderRadius: 16,
    background: 'Canvas',
  },
  heading: { margin: 0, fontSize: 18 },
} satisfies Record<string, CSSProperties>;
