import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { PhotoPicker } from '../services';

export const systemPhotoPicker: PhotoPicker = {
  async pickImage() {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return 'denied';
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0] ? { type: 'image', uri: assets[0].uri } : 'canceled';
  },
  openSettings,
};
