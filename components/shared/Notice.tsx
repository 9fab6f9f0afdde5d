import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONES } from './tones';

interface NoticeProps {
  message: string;
  tone?: 'primary' | 'secondary' | 'error';
}

/** An inline message. `children` are its actions. */
export function Notice({ message, tone = 'secondary', children }: PropsWithChildren<NoticeProps>) {
  const { className, color } = TONES[tone];
  useAnnouncement(message);
  return (
    <View className={`flex-row gap-2.5 rounded-control px-4 pt-3 ${children ? '' : 'pb-3'} ${className}`}>
      <Icon name={tone === 'primary' ? 'info' : 'alert-circle'} color={color} />
      <View className="flex-1 items-start">
        <AppText role="alert" variant="small" color={color}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}
