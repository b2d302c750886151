import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';

import { PageReview } from '@/components/records/PageReview';
import { setPageDraft, useRecordPageStore } from '@/stores/recordPageStore';

export default function NewRecordScreen() {
  const [draft] = useState(() => useRecordPageStore.getState().draft);
  // Cleared once read, so that a link to this route cannot save the same pages again.
  useEffect(() => setPageDraft(null), []);
  return draft ? <PageReview draft={draft} /> : <Redirect href="/records" />;
}
