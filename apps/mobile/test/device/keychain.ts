export const secrets = new Map<string, string>();
export const keychain = { isLocked: false };

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export async function getItemAsync(key: string) {
  if (keychain.isLocked) throw new Error('User interaction is not allowed.');
  return secrets.get(key) ?? null;
}
export const setItemAsync = async (key: string, value: string) => void secrets.set(key, value);
export const deleteItemAsync = async (key: string) => void secrets.delete(key);
