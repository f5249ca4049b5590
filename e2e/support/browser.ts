import type { Browser, BrowserContext, BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/find-programs.mjs';

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  // No name resolves, so nothing that a page asks for can leave this machine.
  args: ['--no-proxy-server', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};

export const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true };
export const DESK = { viewport: { width: 1440, height: 900 } };
export const WITH_MAPS = { drawsMaps: true };

/** Where the web app keeps its session. */
export const TOKEN_KEY = 'taxi-dispatch.session-token';

/** A browser window with storage of its own, signed in when given a token. */
export function newWindow(
  browser: Browser,
  serverUrl: string,
  token: string | undefined,
  options: BrowserContextOptions,
) {
  return browser.newContext({
    baseURL: serverUrl,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    serviceWorkers: 'block',
    storageState: {
      cookies: [],
      origins: token ? [{ origin: serverUrl, localStorage: [{ name: TOKEN_KEY, value: token }] }] : [],
    },
    ...DESK,
    ...options,
  });
}

export const withoutWebGl = (window: BrowserContext) =>
  window.addInitScript(() => {
    const { prototype } = HTMLCanvasElement;
    prototype.getContext = new Proxy(prototype.getContext, {
      apply: (getContext, canvas, args) =>
        args[0].startsWith('webgl') ? null : Reflect.apply(getContext, canvas, args),
    });
  });
