export const storedValues = new Map();
export const secureValues = new Map();

/** The callback interface of RNCAsyncStorage. */
export const asyncStorageModule = {
  getAllKeys: jest.fn((callback) => callback(null, [...storedValues.keys()])),
  multiGet: (keys, callback) =>
    callback(
      null,
      keys.map((key) => [key, storedValues.get(key) ?? null]),
    ),
  multiSet: jest.fn((entries, callback) => {
    for (const [key, value] of entries) storedValues.set(key, value);
    callback(null);
  }),
  multiRemove(keys, callback) {
    for (const key of keys) storedValues.delete(key);
    callback(null);
  },
};

export const secureStoreModule = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async (key) => secureValues.get(key) ?? null,
  setValueWithKeyAsync: jest.fn(async (value, key) => void secureValues.set(key, value)),
  deleteValueWithKeyAsync: async (key) => void secureValues.delete(key),
};
