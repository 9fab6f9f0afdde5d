import { create } from 'zustand';
import type { Profile } from '@/domain/profile';
import { STORAGE_VERSION } from '@/lib/storage/format';
import { writeRecord } from '@/lib/storage/records';
import { enqueueWrite } from './writeQueue';

/** `profile` is null until Onboarding is finished. */
export const useProfileStore = create<{ profile: Profile | null }>(() => ({ profile: null }));

export function getProfile(): Profile {
  const { profile } = useProfileStore.getState();
  if (!profile) throw new Error('profile is null: Onboarding is not finished');
  return profile;
}

async function writeProfile(profile: Profile) {
  await writeRecord('profile', profile);
  useProfileStore.setState({ profile });
}

export const saveNewProfile = (profile: Profile) =>
  enqueueWrite(async () => {
    await writeRecord('version', STORAGE_VERSION);
    await writeProfile(profile);
  });

export const updateProfile = (changes: Partial<Profile>) =>
  enqueueWrite(() => writeProfile({ ...getProfile(), ...changes }));
