import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { DISH_CATEGORIES, type DishCategory } from '@/domain/recipe/dishCategories';
import { getDishPicture } from '@/lib/dishPictures';

const BACKDROP_CLASS_NAMES = ['bg-picture-peach', 'bg-picture-pink', 'bg-picture-green'];

const getBackdropClassName = (category: string) =>
  BACKDROP_CLASS_NAMES[(DISH_CATEGORIES.indexOf(category as DishCategory) + 1) % BACKDROP_CLASS_NAMES.length];

/** A decorative plate on a transparent background. */
export const DishPicture = ({ category, size }: { category: string; size: number | `${number}%` }) => (
  <View aria-hidden style={{ width: size, aspectRatio: 1 }}>
    <Image source={getDishPicture(category)} alt="" style={{ width: '100%', height: '100%' }} />
  </View>
);

export const DishThumbnail = ({ category, size }: { category: string; size: number }) => (
  <View
    className={`items-center justify-center ${getBackdropClassName(category)}`}
    style={{ width: size, height: size, borderRadius: size / 5 }}
  >
    <DishPicture category={category} size="92%" />
  </View>
);

/** A plate on a tinted background, cropped at the lower edge. `children` are drawn above it. */
export const DishBanner = ({
  category,
  aspectRatio,
  children,
}: PropsWithChildren<{ category: string; aspectRatio: number }>) => (
  <View className={`w-full overflow-hidden ${getBackdropClassName(category)}`} style={{ aspectRatio }}>
    <View className="absolute inset-x-0 top-2 items-center">
      <DishPicture category={category} size={`${Math.min(96, 128 / aspectRatio)}%`} />
    </View>
    {children}
  </View>
);
