export interface SharedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}
