import { expect, type Page } from '@playwright/test';

import type { HealthCheckDraftResponse, HealthCheckResponse, MediaRef } from '@/network/generated';

import type { Owner } from './fixtures';

/** Draws a JPEG of fur. `lightness` is the average HSL lightness, in percent. */
async function drawFurPhoto(page: Page, lightness = 50) {
  const dataUrl = await page.evaluate((average) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const context = canvas.getContext('2d')!;
    context.lineWidth = 2;
    for (let index = 0; index < 30_000; index += 1) {
      const [x, y] = [Math.random() * 680 - 20, Math.random() * 520 - 20];
      context.strokeStyle = `hsl(32 60% ${average * (0.6 + Math.random() * 0.8)}%)`;
      context.stroke(new Path2D(`M${x} ${y}l${Math.random() * 16} 18`));
    }
    return canvas.toDataURL('image/jpeg');
  }, lightness);
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return { name: 'fur.jpg', mimeType: 'image/jpeg', buffer };
}

/** Waits for the quality result, whose notice moves the questions below it. */
export async function choosePhoto(page: Page, lightness?: number): Promise<void> {
  const photo = await drawFurPhoto(page, lightness);
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  const qualityResponse = page.waitForResponse('**/quality');
  await (await chooser).setFiles(photo);
  await qualityResponse;
  await expect(page.getByText('Photo added')).toBeVisible();
}

/** Answers yes to the questions that match `yesQuestions` and no to the rest, then moves on. */
export async function completeStep(page: Page, ...yesQuestions: string[]): Promise<void> {
  for (const question of yesQuestions) {
    await page.getByRole('radio', { name: new RegExp(`^Yes: .*${question}`) }).click();
  }
  await page.getByRole('button', { name: /^No to (all|the rest)$/ }).click();
  await page.getByRole('button', { name: /^(Next|See results)$/ }).click();
}

/** Adds a check from 30 days ago, with an ear photo and a yes to the questions `yesIds`. */
export async function addEarlierCheck(page: Page, owner: Owner, petId: string, yesIds: string[]) {
  const multipart = { file: await drawFurPhoto(page, 62) };
  const photo = await owner.callApi<MediaRef>('POST', '/media', { multipart });
  const draftPath = `/pets/${petId}/health-check-draft`;
  const { steps } = await owner.callApi<HealthCheckDraftResponse>('GET', draftPath);
  const areas = steps.map(({ area, questions }) => ({
    area,
    answers: Object.fromEntries(questions.map(({ id }) => [id, yesIds.includes(id)])),
    photoId: area === 'ears' ? photo.id : null,
  }));
  const { id } = await owner.callApi<HealthCheckResponse>('POST', `/pets/${petId}/health-checks`, {
    data: { areas },
  });
  await owner.callApi('POST', `/dev/health-checks/${id}/backdate`, { data: { days: 30 } });
}
