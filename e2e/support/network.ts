import type { Page } from '@playwright/test';

import { apiUrl } from './environment';

/** Runs in the page. The stored flag makes `navigator.onLine` outlast a reload. */
function overrideOnlineState(): void {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('isOnline') !== 'false',
  });
}

/**
 * Cuts or restores the API and the device's reported connection. Unlike `context.setOffline`, it
 * still lets the app reload, as an installed app would.
 */
export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  const apiPattern = `${apiUrl}/**`;
  if (isOnline) await page.unroute(apiPattern);
  else await page.route(apiPattern, (route) => route.abort('internetdisconnected'));

  await page.addInitScript(overrideOnlineState);
  await page.evaluate(overrideOnlineState);
  await page.evaluate((value) => {
    sessionStorage.setItem('isOnline', String(value));
    dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, isOnline);
}

/** Leaves every API request whose path matches `pathPattern` unanswered. */
export async function stallRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchApiPath(pathPattern), () => undefined);
}

/** Answers every API request whose path matches `pathPattern` with status 503. */
export async function failRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(matchApiPath(pathPattern), (route) => route.fulfill({ status: 503 }));
}

function matchApiPath(pathPattern: RegExp) {
  return (url: URL) => url.origin === apiUrl && pathPattern.test(url.pathname);
}
