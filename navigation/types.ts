import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type PaywallReason = 'itemLimit' | 'batchExport' | 'templates' | 'presets' | 'settings';

export type RootStackParamList = {
  Rail: undefined;
  TemplatePicker: undefined;
  ItemDetail: { itemId: string };
  /** Without `slotId` the camera steps through every pending slot (Shoot All). */
  Camera: { itemId: string; slotId?: string };
  Editor: { itemId: string; photoId: string };
  BatchExport: undefined;
  Templates: undefined;
  /** Without an id, the two editors create a new template or preset. */
  TemplateEditor: { templateId?: string };
  PresetEditor: { presetId?: string };
  Paywall: { reason: PaywallReason };
  Backup: undefined;
  Settings: undefined;
  ExportDefaults: undefined;
  Help: undefined;
  Licenses: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
