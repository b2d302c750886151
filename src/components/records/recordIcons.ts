import type { IconName } from '@/components/ui/Icon';
import type { DocumentType } from '@/network/generated';

export const RECORD_ICONS: Record<DocumentType, IconName> = {
  lab: 'flask',
  vaccine: 'shield-checkmark',
  invoice: 'receipt',
  other: 'document-text',
};
