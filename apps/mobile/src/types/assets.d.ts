/** Metro turns an imported font into a reference that expo-font loads. */
declare module '*.ttf' {
  const font: number;
  export default font;
}

declare module '*.woff2' {
  const font: string;
  export default font;
}
