import { View } from 'react-native';

export const PresetEditorScreen = () => <View />;
