import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A section title, with `children` at the opposite end of the row. */
export const SectionHeading = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <View className="-mb-1 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {children}
  </View>
);
