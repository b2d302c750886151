import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import type { FakeSpeech } from '../../dev/FakeSpeech';

declare const previewSpeech: FakeSpeech;

export const EAR_COMPLAINT = 'her left ear smells and she keeps shaking her head';

/** Waits for the microphone to open, then speaks. */
export async function speakText(page: Page, text: string): Promise<void> {
  await page.waitForFunction((words) => {
    if (previewSpeech.isListening) previewSpeech.hearText(words);
    return previewSpeech.isListening;
  }, text);
  await expect.poll(() => page.evaluate(() => previewSpeech.isListening)).toBe(false);
}

export function getSpokenTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => previewSpeech.spokenTexts);
}

export async function denyCamera(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

export async function denyMicrophone(page: Page): Promise<void> {
  await page.evaluate(() => (previewSpeech.isPermitted = false));
}

export async function choosePhoto(page: Page, path: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await chooser).setFiles(path);
  await expect(page.getByRole('img', { name: 'Your photo of Luna' })).toBeVisible();
}

/** Relays the Live Check socket to the real server, so that a test can watch it or cut it. */
export async function relayLiveSocket(page: Page) {
  const relay = { hintCount: 0, dropConnection: async () => {} };
  await page.routeWebSocket(/\/live-check/, (client) => {
    const server = client.connectToServer();
    server.onMessage((message) => {
      if (JSON.parse(String(message)).type === 'hint') relay.hintCount += 1;
      client.send(message);
    });
    relay.dropConnection = async () => void (await Promise.all([server.close(), client.close()]));
  });
  return relay;
}
