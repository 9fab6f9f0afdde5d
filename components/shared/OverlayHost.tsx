import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSheetStore } from '@/stores/sheetStore';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ToastView } from './ToastView';

/** Draws sheets and toasts above `children`, and hides `children` from screen readers while a sheet is open. */
export function OverlayHost({ children }: PropsWithChildren) {
  const hasOpenSheet = useSheetStore(({ closeCallbacks }) => closeCallbacks.length > 0);
  return (
    <>
      <PortalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
      <ToastView />
      <DoubleTapGuard />
    </>
  );
}
