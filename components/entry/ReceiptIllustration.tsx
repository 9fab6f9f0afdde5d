import Svg, { G, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';

const ITEM_NAME_WIDTHS = [24, 18, 21];

/** A phone that shows an order. */
export function ReceiptIllustration({ height }: { height: number }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={height * 0.625} height={height} viewBox="0 0 60 96">
      <Rect
        x={1.5}
        y={1.5}
        width={57}
        height={93}
        rx={11}
        fill={palette.surface}
        stroke={palette['primary-text']}
        strokeWidth={3}
      />
      <Rect x={23} y={6} width={14} height={3.5} rx={1.75} fill={palette['primary-text']} />
      <Rect x={10} y={18} width={28} height={5} rx={2.5} fill={palette['foreground-muted']} />
      {ITEM_NAME_WIDTHS.map((width, index) => (
        <G key={width} fill={palette.outline} opacity={0.5}>
          <Rect x={10} y={32 + index * 10} width={width} height={4} rx={2} />
          <Rect x={40} y={32 + index * 10} width={10} height={4} rx={2} />
        </G>
      ))}
      <Rect x={10} y={64} width={14} height={5} rx={2.5} fill={palette['foreground-muted']} />
      <Rect x={35} y={64} width={15} height={5} rx={2.5} fill={palette['secondary-bar']} />
      <Rect x={10} y={77} width={40} height={9} rx={4.5} fill={palette['primary-bar']} />
    </Svg>
  );
}
