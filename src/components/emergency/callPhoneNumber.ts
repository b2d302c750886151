import { openLink } from '@/components/ui/openLink';
import { i18n } from '@/i18n';

export function callPhoneNumber(phone: string): void {
  openLink(`tel:${phone.replace(/[^\d+]/g, '')}`, i18n.t('emergency:callFailed', { phone }));
}
