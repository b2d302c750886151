import type { MediaRef } from '@/network/generated';
import type { LocalFile } from '@/platform/files';

import { createId, requireUser, type Handlers, type StandInRequest } from '../routing';

export function buildMedia(fields: Partial<MediaRef> = {}): MediaRef {
  const id = createId();
  return { id, path: `/media/${id}`, mime: 'image/jpeg', sizeBytes: 1000, pageCount: 1, ...fields };
}

export const mediaHandlers: Handlers = {
  'POST /media': (request: StandInRequest<LocalFile>): MediaRef => {
    requireUser(request);
    const { state, body } = request;
    const media = buildMedia({ mime: body.mimeType, sizeBytes: body.sizeBytes });
    state.media.push(media);
    return media;
  },
};
