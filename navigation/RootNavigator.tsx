import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactNode, useMemo } from 'react';

import { ThemeProvider, useTheme } from '../contexts/ThemeContext';
import { BackupScreen } from '../screens/BackupScreen';
import { BatchExportScreen } from '../screens/BatchExportScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { ExportDefaultsScreen } from '../screens/ExportDefaultsScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PresetEditorScreen } from '../screens/PresetEditorScreen';
import { RailScreen } from '../screens/RailScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TemplateEditorScreen } from '../screens/TemplateEditorScreen';
import { TemplatePickerScreen } from '../screens/TemplatePickerScreen';
import { TemplatesScreen } from '../screens/TemplatesScreen';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Photo screens are black in both appearances. */
const PhotoScreenLayout = ({ children }: { children: ReactNode }) => {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
};

export const RootNavigator = memo(function RootNavigator() {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.surface },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <StatusBar style="auto" />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Rail" component={RailScreen} />
        <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="BatchExport" component={BatchExportScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="PresetEditor" component={PresetEditorScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ExportDefaults" component={ExportDefaultsScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        {/* Swipe-back is off so that it cannot take a brush stroke or a slider drag. */}
        <Stack.Group
          screenLayout={({ children }) => <PhotoScreenLayout>{children}</PhotoScreenLayout>}
          screenOptions={{ animation: 'fade', gestureEnabled: false }}
        >
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
});
