// A browser may refuse storage, as in a private tab. The page then works, and forgets.

export function recall<Value>(key: string): Value | undefined {
  try {
    return JSON.parse(localStorage.getItem(`job-link:${key}`) ?? '') as Value;
  } catch {
    return undefined;
  }
}

export function remember(key: string, value: unknown): void {
  try {
    localStorage.setItem(`job-link:${key}`, JSON.stringify(value));
  } catch {
    return;
  }
}
