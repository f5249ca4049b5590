/** Text that outlives a restart. On the web, every tab of the app shares it. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  keys(): Promise<string[]>;
  /** Reads and writes in one step, so that no other writer can come between. */
  updateItem(key: string, change: (stored: string | null) => string): Promise<void>;
  /** Hears the writes of other tabs. Returns the function that stops listening. */
  onChangeElsewhere(key: string, listener: () => void): () => void;
  /** Runs `work` once no other tab is running work of the same name. */
  inOneTab<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
}
