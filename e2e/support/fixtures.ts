import { randomUUID } from 'node:crypto';

import { test as base, expect, type APIRequestContext, type Page } from '@playwright/test';

import type { PetCreation, PetResponse, Plan, SignInResponse } from '@/network/generated';

import { apiUrl } from './environment';

export { expect };

export function createEmailAddress(): string {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

/** An account, by default a new one, with direct API access for arranging and checking its data. */
export class Owner {
  readonly email: string;
  private readonly page: Page;
  private readonly request: APIRequestContext;
  private token = '';

  constructor(page: Page, request: APIRequestContext, email = createEmailAddress()) {
    this.email = email;
    this.page = page;
    this.request = request;
  }

  /** Stores a session in the browser. Open the app afterwards, with `page.goto`. */
  async signIn(plan: Plan = 'free'): Promise<void> {
    const { token, user } = await this.callApi<SignInResponse>('POST', '/dev/login', {
      data: { email: this.email, plan },
    });
    this.token = token;
    await writeLocalStorage(this.page, 'session', JSON.stringify({ token, userId: user.id }));
  }

  /** Adds a pet, by default the dog Luna. */
  addPet(fields: Partial<PetCreation> = {}): Promise<PetResponse> {
    const luna = { name: 'Luna', species: 'dog', ageEstimateMonths: 60 };
    return this.callApi('POST', '/pets', { data: { ...luna, ...fields } });
  }

  async callApi<Body>(
    method: string,
    path: string,
    options: Parameters<APIRequestContext['fetch']>[1] = {},
  ): Promise<Body> {
    const response = await this.request.fetch(apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}` },
      failOnStatusCode: true,
      ...options,
    });
    return response.status() === 204 ? (undefined as Body) : response.json();
  }
}

/** Writes an item once, from a static page of the preview's origin. */
async function writeLocalStorage(page: Page, key: string, value: string): Promise<void> {
  await page.goto('/blank.html');
  await page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
}

export const test = base.extend<{ owner: Owner }>({
  page: async ({ page }, use) => {
    await page.addInitScript((url) => localStorage.setItem('previewApiUrl', url), apiUrl);
    // Fast Refresh would reload the page when a file is saved during a run.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await use(page);
  },
  owner: ({ page, request }, use) => use(new Owner(page, request)),
});

export async function sendChatText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Opens the "+" menu and chooses the tool titled `title`. */
export async function selectTool(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Tools' }).click();
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
}
