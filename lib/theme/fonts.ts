import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { Epilogue_700Bold } from '@expo-google-fonts/epilogue/700Bold';
import { Epilogue_800ExtraBold } from '@expo-google-fonts/epilogue/800ExtraBold';
import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { FONT_FAMILIES } from './tokens';

export const FONT_SOURCES = {
  [FONT_FAMILIES.heading]: Epilogue_700Bold,
  [FONT_FAMILIES.display]: Epilogue_800ExtraBold,
  [FONT_FAMILIES.body]: BeVietnamPro_400Regular,
  [FONT_FAMILIES.strong]: BeVietnamPro_600SemiBold,
  ...Feather.font,
  ...MaterialCommunityIcons.font,
};
