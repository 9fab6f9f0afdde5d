import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaletteContext } from '@/hooks/usePalette';
import { COLORS_BY_SCHEME } from '@/lib/theme/tokens';
import { useProfileStore } from '@/stores/profileStore';

/** Supplies the color tokens to Tailwind classes, as CSS variables, and to `usePalette`. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useProfileStore(({ profile }) => profile?.appearance ?? 'system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const palette = COLORS_BY_SCHEME[scheme];
  const variables = vars(
    Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--color-${token}`, color])),
  );

  // Applies the choice to system views, such as the keyboard and the photo picker.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 overflow-hidden bg-background" style={variables}>
        {children}
      </View>
    </PaletteContext>
  );
}
