import { createContext, use } from 'react';
import type { Profile } from '@/domain/profile';

/** Provided to every screen after Onboarding, so that those screens never handle a missing profile. */
export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile must be called below ProfileContext');
  return profile;
}
