import { AppText, MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';
import type { IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';
import type { Tone } from '../shared/tones';

interface StatisticTileProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  className?: string;
}

export const StatisticTile = ({ icon, tone, value, label, className = '' }: StatisticTileProps) => (
  <Card accessible className={`flex-1 py-3 pl-3 pr-1 ${className}`}>
    <IconTile icon={icon} tone={tone} />
    <AppText variant="subheading" className="mt-2.5">
      {value}
    </AppText>
    <MutedText variant="caption">{label}</MutedText>
  </Card>
);
