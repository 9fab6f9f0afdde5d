import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { FatalErrorView } from '@/components/shared/FatalErrorView';
import { OverlayHost } from '@/components/shared/OverlayHost';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { ProfileContext } from '@/hooks/useProfile';
import { FONT_SOURCES } from '@/lib/theme/fonts';
import { hydrateStores, useHydrationStore } from '@/stores/hydrationStore';
import { useProfileStore } from '@/stores/profileStore';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { StackNavigator } from './StackNavigator';

const RenderErrorView = ({ resetErrorBoundary }: FallbackProps) => (
  <FatalErrorView reason="renderFailed" onRetry={resetErrorBoundary} />
);

/** Loads fonts and stored data behind the splash screen, then shows Onboarding or the navigator. */
export function RootContent() {
  useAppLifecycle();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const status = useHydrationStore((state) => state.status);
  const profile = useProfileStore((state) => state.profile);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  if (status !== 'ready') return <FatalErrorView reason={status} onRetry={hydrateStores} />;
  return (
    <ErrorBoundary FallbackComponent={RenderErrorView}>
      <OverlayHost>
        {profile ? (
          <ProfileContext value={profile}>
            <StackNavigator />
          </ProfileContext>
        ) : (
          <OnboardingScreen />
        )}
      </OverlayHost>
    </ErrorBoundary>
  );
}
