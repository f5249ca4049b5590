export interface PickedFile {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array<ArrayBuffer>>;
  base64: () => Promise<string>;
}
