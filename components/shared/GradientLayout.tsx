import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DishCategory } from '@/domain/recipe/dishCategories';
import { usePalette } from '@/hooks/usePalette';
import { DishPicture } from './DishPicture';
import { ActionBar, ScreenLayout } from './ScreenLayout';

/** Height that the header, the sheet's content and the action bar need; the pictures get the rest. */
const RESERVED_HEIGHT = 630;

interface GradientLayoutProps {
  header: ReactNode;
  /** Left, center and right plate. */
  pictures: readonly [DishCategory, DishCategory, DishCategory];
  actions: ReactNode;
}

/** Three plates on a gradient, behind a sheet that holds `children`. */
export function GradientLayout({
  header,
  pictures,
  actions,
  children,
}: PropsWithChildren<GradientLayoutProps>) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const pictureHeight = Math.max(
    90,
    Math.min(250, useSafeAreaFrame().height - top - bottom - RESERVED_HEIGHT),
  );
  const plateSize = Math.max(150, pictureHeight * 1.15);

  // Scrolls the pictures away so that a focused field stays above the keyboard.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: plateSize }),
    );
    return () => subscription.remove();
  }, [plateSize]);

  return (
    <ScreenLayout>
      <View className="bg-gradient-start" style={{ height: top }} />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <LinearGradient colors={[palette['gradient-start'], palette['gradient-end']]}>
          <View className="min-h-16 flex-row items-center justify-between px-5">{header}</View>
          <View className="flex-row justify-center overflow-hidden" style={{ height: pictureHeight }}>
            {pictures.map((category, index) => (
              <View key={index} className={index === 1 ? 'z-10 -mx-9' : 'pt-6'}>
                <DishPicture category={category} size={index === 1 ? plateSize : plateSize * 0.75} />
              </View>
            ))}
          </View>
        </LinearGradient>
        <View className="-mt-6 grow gap-3 rounded-t-sheet bg-surface px-5 pb-2 pt-6">{children}</View>
      </ScrollView>
      <ActionBar isFlat>{actions}</ActionBar>
    </ScreenLayout>
  );
}
