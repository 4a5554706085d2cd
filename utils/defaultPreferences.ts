import { WHITE_BACKDROP_HEX } from '../constants/backdrops';
import { i18n } from '../locales/i18n';
import type { Unit } from '../types/facts';
import type { Preferences, ShotTemplate } from '../types/preferences';

export function createDefaultPreferences(unit: Unit): Preferences {
  return {
    settings: {
      unit,
      exportDefaults: {
        ratio: '1:1',
        format: 'jpeg',
        longEdge: 1600,
        fitMode: 'fit',
        transparent: false,
        originalBackgrounds: false,
        includeText: true,
        includeDetails: true,
        promoCard: false,
      },
      camera: {
        isGridVisible: true,
        timerSeconds: 0,
        isOverlayEnabled: false,
        overlayOpacity: 0.4,
        overlayPhoto: null,
      },
      cleanUp: { backgroundHex: WHITE_BACKDROP_HEX, padding: 0.06 },
    },
    templates: [],
    presets: [],
  };
}

export function getDefaultTemplate(): ShotTemplate {
  return {
    id: 'default',
    name: i18n.t('common.defaultTemplate.name'),
    builtIn: true,
    updatedAt: new Date(0).toISOString(),
    slots: [
      { name: i18n.t('common.defaultTemplate.front'), isWholeGarment: true },
      { name: i18n.t('common.defaultTemplate.back'), isWholeGarment: true },
      { name: i18n.t('common.defaultTemplate.label'), isWholeGarment: false },
      { name: i18n.t('common.defaultTemplate.careLabel'), isWholeGarment: false },
      { name: i18n.t('common.defaultTemplate.detail'), isWholeGarment: false },
      { name: i18n.t('common.defaultTemplate.wear'), isWholeGarment: false },
    ],
  };
}
