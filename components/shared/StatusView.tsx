import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, MutedText } from './AppText';

interface StatusViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** An empty, failed or finished state. `children` are the actions that lead on from it. */
export const StatusView = ({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<StatusViewProps>) => (
  <View className="grow justify-center gap-2 py-6">
    <View aria-live="polite" className="items-center gap-2 px-3 pb-4">
      <View className="mb-3">{illustration}</View>
      <AppText role="heading" variant="title" className="max-w-full text-center">
        {title}
      </AppText>
      <MutedText variant="body" className="max-w-full text-center">
        {message}
      </MutedText>
    </View>
    {children}
  </View>
);
