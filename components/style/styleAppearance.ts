import type { CookingStyle } from '@/domain/recipe/schema';
import type { IconName } from '../shared/Icon';
import type { Tone } from '../shared/tones';

export const APPEARANCE_BY_STYLE: Record<CookingStyle, { icon: IconName; tone: Tone; solidTone: Tone }> = {
  easy: { icon: 'zap', tone: 'secondary', solidTone: 'solidSecondary' },
  scratch: { icon: 'feather', tone: 'primary', solidTone: 'solidPrimary' },
};
