import { create } from 'zustand';

import type { RecordFiles } from '@/domain/records';
import type { LocalFile } from '@/platform/files';

import { onSessionEnd } from './sessionStore';

export interface PageDraft {
  pages: LocalFile[];
  onSave: (records: RecordFiles[]) => void;
}

/** What the page review screen opens with. A route parameter cannot hold a function. */
export const useRecordPageStore = create<{ draft: PageDraft | null }>(() => ({ draft: null }));

export function setPageDraft(draft: PageDraft | null): void {
  useRecordPageStore.setState({ draft });
}

onSessionEnd(() => setPageDraft(null));
