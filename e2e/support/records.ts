import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { MediaRef, RecordResponse } from '@/network/generated';

import { expect, type Owner } from './fixtures';

const PARSING_TIMEOUT_MS = 90_000;

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Reads one of the documents that the server's reader is tested on. */
export async function readDocument(name: string): Promise<FilePayload> {
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'image/png';
  return { name, mimeType, buffer: await readFile(`server/tests/documents/fixtures/${name}`) };
}

/** A file with a PDF signature and no valid content. */
export function createDamagedPdf(sizeBytes: number): FilePayload {
  const buffer = Buffer.alloc(sizeBytes);
  buffer.write('%PDF-1.7\n');
  return { name: 'scan.pdf', mimeType: 'application/pdf', buffer };
}

/** Presses the button named `buttonName`, and chooses `file` in the picker that it opens. */
export async function chooseFile(page: Page, buttonName: string, file: FilePayload): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

/** Files `file` through the API, and waits until the worker has read it. */
export async function addRecord(owner: Owner, petId: string, file: FilePayload) {
  const media = await owner.callApi<MediaRef>('POST', '/media', { multipart: { file } });
  const { id } = await owner.callApi<RecordResponse>('POST', `/pets/${petId}/records`, {
    data: { mediaId: media.id },
  });
  const fetchRecord = () => owner.callApi<RecordResponse>('GET', `/records/${id}`);
  await expect
    .poll(async () => (await fetchRecord()).parseStatus, { timeout: PARSING_TIMEOUT_MS })
    .not.toBe('pending');
  return fetchRecord();
}
