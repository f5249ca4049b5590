export const disk = new Map<string, string>();

export default {
  getAllKeysSync: () => [...disk.keys()],
  getItemSync: (key: string) => disk.get(key) ?? null,
  removeItemSync: (key: string) => disk.delete(key),
  setItemSync(key: string, value: string | ((stored: string | null) => string)) {
    disk.set(key, typeof value === 'function' ? value(disk.get(key) ?? null) : value);
  },
};
