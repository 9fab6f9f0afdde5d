import { createContext, use } from 'react';
import { COLORS_BY_SCHEME, type ThemeColors } from '@/lib/theme/tokens';

export const PaletteContext = createContext<ThemeColors>(COLORS_BY_SCHEME.light);

export const usePalette = () => use(PaletteContext);
