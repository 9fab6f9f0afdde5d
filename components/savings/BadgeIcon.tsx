import type { BadgeCode } from '@/domain/savings/badges';
import type { IconName } from '../shared/Icon';
import { IconTile } from '../shared/IconTile';

const ICON_BY_CODE: Record<BadgeCode, IconName> = {
  first_cook: 'star',
  cook_10: 'chef-hat',
  save_100: 'dollar-sign',
  streak_7: 'fire',
  save_500: 'trending-up',
  cook_50: 'award',
};

export const BadgeIcon = ({
  code,
  isUnlocked,
  size,
}: {
  code: BadgeCode;
  isUnlocked: boolean;
  size: number;
}) => <IconTile icon={ICON_BY_CODE[code]} tone={isUnlocked ? 'accent' : 'neutral'} size={size} />;
