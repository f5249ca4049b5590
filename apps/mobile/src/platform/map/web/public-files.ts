/** metro.config.js puts MapLibre's worker and styles, and the outline, there. */
export const PUBLIC_URL = `${location.origin}${process.env.EXPO_BASE_URL}`;

let styles: Promise<unknown> | undefined;

export const loadMapStyles = () =>
  (styles ??= new Promise((resolve, reject) => {
    const link = document.createElement('link');
    link.rel = 'stylesheet';
    link.href = `${PUBLIC_URL}/maplibre-gl.css`;
    link.onload = resolve;
    link.onerror = () => {
      styles = undefined;
      link.remove();
      reject(new Error("The map's styles did not load."));
    };
    document.head.append(link);
  }));
