import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { GroceryLocation } from '@/domain/api/groceryApi';
import { hasFailureCode } from '@/lib/api/httpClient';
import { signInToGroceryAccount } from '@/lib/grocery/signIn';
import { readToken, removeToken } from '@/lib/grocery/tokenStorage';
import { updateProfile } from '@/stores/profileStore';
import { showToast } from '@/stores/toastStore';
import { enqueueWrite } from '@/stores/writeQueue';
import { useServices } from './useServices';

export function useGroceryConnection() {
  const { t } = useTranslation();
  const services = useServices();
  const signInMutation = useMutation({
    mutationFn: (banner: string) => signInToGroceryAccount(services, banner),
    onSuccess: (isSignedIn) => isSignedIn || showToast(t('grocery.signInCanceled'), 'info'),
    onError: (error) =>
      showToast(
        t(hasFailureCode(error, 'offline') ? 'common.noConnection' : 'grocery.signInFailed'),
        'error',
      ),
  });

  const signIn = (banner: string) => signInMutation.mutateAsync(banner).catch(() => false);

  /** Saves the location, after a sign-in unless a token is already stored. Resolves to true on success. */
  const connectLocation = async ({ storeLocationId, ...storeDetails }: GroceryLocation) => {
    const storedToken = await readToken(services.secureStorage).catch(() => undefined);
    if (!storedToken && !(await signIn(storeDetails.banner))) return false;
    return updateProfile({ storeLocationId, storeDetails });
  };

  const disconnectLocation = async () =>
    (await enqueueWrite(() => removeToken(services.secureStorage))) &&
    updateProfile({ storeLocationId: null, storeDetails: null });

  return { isSigningIn: signInMutation.isPending, signIn, connectLocation, disconnectLocation };
}
