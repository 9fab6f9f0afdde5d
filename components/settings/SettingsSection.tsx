import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';

export const SettingsSection = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <View className="mb-1 gap-2">
    <MutedText role="heading" variant="overline" className="px-1">
      {title}
    </MutedText>
    <Card className="px-4 py-1">{children}</Card>
  </View>
);
