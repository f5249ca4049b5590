export interface PickedFile {
  name: string;
  size: number;
  base64: () => Promise<string>;
}
