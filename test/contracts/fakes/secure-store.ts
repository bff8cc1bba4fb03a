export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'whenUnlockedThisDeviceOnly';

export const items = new Map();

function validateKey(key) {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error('Invalid key provided to SecureStore');
  }
  return key;
}

export async function getItemAsync(key) {
  return items.get(validateKey(key))?.value ?? null;
}

export async function setItemAsync(key, value, options) {
  items.set(validateKey(key), { value, options });
}

export async function deleteItemAsync(key) {
  items.delete(validateKey(key));
}
