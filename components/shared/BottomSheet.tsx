import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { MOTION_DURATION_MS } from '@/lib/theme/tokens';
import { registerOpenSheet } from '@/stores/sheetStore';
import { SheetPanel } from './SheetPanel';

export interface SheetControlProps {
  isOpen: boolean;
  onClose(): void;
}

export interface BottomSheetProps extends SheetControlProps {
  title: string;
  /** False when the content draws its own heading. */
  hasHeader?: boolean;
  /** Ignores the backdrop and dragging, so that a stray touch cannot discard the content. */
  requiresExplicitClose?: boolean;
  /** Drawn above the sheet, across the whole screen. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** `children` render in the root portal, outside the navigator, and mount anew each time the sheet opens. */
export function BottomSheet(props: BottomSheetProps) {
  const { isOpen, onClose } = props;
  // The portal host renders all sheets as siblings, so their keys must differ.
  const sheetId = useId();
  // The last open props stay on screen during the closing animation.
  const [displayedProps, setDisplayedProps] = useState<BottomSheetProps | null>(null);
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (isOpen && displayedProps !== props) setDisplayedProps(props);
  if (isOpen !== opening.isOpen) setOpening({ isOpen, count: opening.count + Number(isOpen) });

  const closeSheet = useEffectEvent(onClose);
  useHardwareBack(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      return registerOpenSheet(() => closeSheet());
    }
    const timer = setTimeout(() => setDisplayedProps(null), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!displayedProps) return null;
  return (
    <Portal>
      <SheetPanel key={`${sheetId}${opening.count}`} {...displayedProps} isOpen={isOpen} />
    </Portal>
  );
}
