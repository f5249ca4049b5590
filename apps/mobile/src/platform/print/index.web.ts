let lastFrame: HTMLIFrameElement | undefined;

/** `window.print()` would print the app, so the page gets a frame of its own. */
export async function printPage(html: string): Promise<void> {
  // Not every browser says when its dialog closes, so a frame stays until the next one replaces it.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const pageToPdf = undefined;
