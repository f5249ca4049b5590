/** A server's address from what people type or paste: `taxi.example`, or a link into the web app. */
export function addressFromTyped(typed: string): string {
  const [, scheme = 'https://', host = ''] = typed.trim().match(/^(https?:\/\/)?([^/?#]*)/i) ?? [];
  return (scheme + host).toLowerCase();
}
