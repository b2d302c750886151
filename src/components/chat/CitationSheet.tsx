import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { openLink } from '@/components/ui/openLink';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet, type SheetState } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Citation, PublicationDetails } from '@/network/generated';

export function CitationSheet({ citation, sheet }: { citation: Citation; sheet: SheetState }) {
  const { t } = useTranslation(['chat', 'errors']);
  const { kind, title, excerpt, status, publication } = citation;
  const isLiterature = kind === 'literature';
  const url = publication?.url;
  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title} isTitleHidden>
      <Badge icon={isLiterature ? 'library' : 'document-text'} label={t(`citation.${kind}`)} />
      <Text selectable role="heading" variant="heading" style={{ fontSize: 18, lineHeight: 25 }}>
        {title}
      </Text>
      {publication && <Byline publication={publication} />}
      {status === 'outsideHistoryWindow' ? (
        <Notice tone="warning">{t('errors:outside_history_window')}</Notice>
      ) : (
        <Card variant="inset">
          <Column gap="xs">
            <SectionLabel>{t(isLiterature ? 'citation.summary' : 'citation.excerpt')}</SectionLabel>
            <Text selectable>{excerpt}</Text>
          </Column>
        </Card>
      )}
      {url ? (
        <Button
          label={t('citation.openPaper')}
          variant="secondary"
          trailingIcon="open-outline"
          onPress={() => openLink(url, t('citation.openFailed'))}
        />
      ) : null}
    </Sheet>
  );
}

function Byline({ publication }: { publication: PublicationDetails }) {
  const { t } = useTranslation('chat');
  // No-break spaces keep each author's initials on the line of the surname.
  const authors = publication.authors.map((name) => name.replaceAll(' ', '\u00A0')).join(', ');
  return (
    <Column gap="none">
      <Text variant="caption" color="textMuted">
        {publication.authorsComplete ? authors : t('citation.etAl', { authors })}
      </Text>
      <Text variant="captionStrong">{`${publication.journal} · ${publication.year}`}</Text>
    </Column>
  );
}
