import AsyncStorage from '@react-native-async-storage/async-storage';

/** Increase this, with a migration, when the shape of a stored value changes. */
const FORMAT_VERSION = 1;

/** The scope of values that every account on the phone shares. Other scopes are account ids. */
export const DEVICE_SCOPE = 'device';

function getStorageKey(scope: string, name: string): string {
  return `inkloom/v${FORMAT_VERSION}/${scope}/${name}`;
}

export async function readStoredValue<Value>(scope: string, name: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(getStorageKey(scope, name));
  return json === null ? null : (JSON.parse(json) as Value);
}

export async function writeStoredValue(scope: string, name: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(getStorageKey(scope, name), JSON.stringify(value));
}

export async function listStoredNames(scope: string, namePrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter(key => key.startsWith(getStorageKey(scope, namePrefix)))
    .map(key => key.slice(getStorageKey(scope, '').length));
}

export async function deleteStoredValues(scope: string, namePrefix: string): Promise<void> {
  const names = await listStoredNames(scope, namePrefix);
  await AsyncStorage.removeMany(names.map(name => getStorageKey(scope, name)));
}
