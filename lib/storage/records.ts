import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import {
  createKey,
  KEY_PREFIX,
  RECORD_SCHEMAS,
  STORAGE_VERSION,
  type RecordType,
  type RecordValue,
} from './format';
import { parseJson } from './parseJson';

/** An unreadable value is never overwritten. Its successor is stored under the same key plus this suffix. */
const SUCCESSOR_SUFFIX = '~';

export class NewerStorageVersionError extends Error {}

/** The keys that the last `readAllRecords` found, each with whether its value was readable. */
const readabilityByKey = new Map<string, boolean>();

const getBaseKey = (key: string) => key.split(SUCCESSOR_SUFFIX)[0];
const listKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).sort();
const listReadableKeys = (baseKey: string) =>
  [...readabilityByKey]
    .filter(([key, isReadable]) => isReadable && getBaseKey(key) === baseKey)
    .map(([key]) => key);

/** One failing key rejects a whole `multiGet`, so a failure is retried per key. */
async function readValues(keys: readonly string[]): Promise<ReadonlyMap<string, string | null>> {
  const requiredKeys = [createKey('version'), createKey('profile')];
  const readValue = (key: string) =>
    AsyncStorage.getItem(key).catch((error: unknown) =>
      requiredKeys.includes(key) ? Promise.reject(error) : null,
    );
  return new Map(
    await AsyncStorage.multiGet(keys).catch(() =>
      Promise.all(keys.map(async (key) => [key, await readValue(key)] as const)),
    ),
  );
}

/** Reads every valid record. Rejects when storage cannot be read, so that a failure never looks like a new install. */
export async function readAllRecords() {
  const keys = await listKeys();
  const values = keys.length > 0 ? await readValues(keys) : new Map<string, null>();
  readabilityByKey.clear();

  const parseRecords = <Type extends RecordType>(type: Type) =>
    keys
      .filter((key) => key.startsWith(createKey(type)))
      .flatMap((key) => {
        const record = parseJson(RECORD_SCHEMAS[type] as z.ZodType, values.get(key) ?? '');
        readabilityByKey.set(key, record !== undefined);
        return record === undefined ? [] : [record as RecordValue<Type>];
      });

  const version = parseRecords('version').at(-1) ?? STORAGE_VERSION;
  if (version > STORAGE_VERSION) {
    throw new NewerStorageVersionError(
      `Stored version is ${version}, supported version is ${STORAGE_VERSION}`,
    );
  }
  return {
    profile: parseRecords('profile').at(-1) ?? null,
    entitlement: parseRecords('entitlement').at(-1) ?? null,
    badges: parseRecords('badges').flat(),
    recipes: parseRecords('recipe'),
    // A month and its successor overlap when their merge was interrupted.
    cookEvents: [
      ...new Map(
        parseRecords('cookEvents')
          .flat()
          .map((event) => [event.id, event]),
      ).values(),
    ],
    unreadableRecordCount: [...readabilityByKey.values()].filter((isReadable) => !isReadable).length,
  };
}

export async function writeRecord<Type extends RecordType>(
  type: Type,
  value: RecordValue<Type>,
  recordId?: string,
) {
  const baseKey = createKey(type, recordId);
  let key = baseKey;
  while (readabilityByKey.get(key) === false) key += SUCCESSOR_SUFFIX;
  await AsyncStorage.setItem(key, JSON.stringify(value));

  // A value that became readable again was merged with its successor on load, so `value` covers both.
  for (const mergedKey of listReadableKeys(baseKey).filter((readableKey) => readableKey !== key)) {
    await AsyncStorage.removeItem(mergedKey);
    readabilityByKey.delete(mergedKey);
  }
}

export const removeRecipeRecord = (recipeId: string) =>
  AsyncStorage.removeItem(createKey('recipe', recipeId));

/** Removes every record, readable or not, except the entitlement and the version that describes it. */
export async function eraseRecords() {
  const retainedKeys = [createKey('entitlement'), createKey('version')];
  const keys = (await listKeys()).filter(
    (key) => !retainedKeys.some((retainedKey) => key.startsWith(retainedKey)),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
