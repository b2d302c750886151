import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/design/tokens';
import type { AnswerSection, AnswerStatement } from '@/network/generated';

import { StepRow } from './StepRow';

// React Native cannot raise nested text, so citation marks use Unicode's superscript digits.
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function toSuperscript(index: number): string {
  return String(index).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

export function CitedText({ statement }: { statement: AnswerStatement }) {
  return (
    <>
      {statement.text}
      {statement.citationIndexes.length > 0 && (
        <Text aria-hidden variant="bodyStrong" color="primary">
          {statement.citationIndexes.map((index) => `\u202F${toSuperscript(index)}`).join('')}
        </Text>
      )}
    </>
  );
}

function Paragraph({ statements }: { statements: AnswerStatement[] }) {
  return statements.map((statement, index) => (
    <Fragment key={index}>
      {index > 0 && ' '}
      <CitedText statement={statement} />
    </Fragment>
  ));
}

export function AnswerSectionView({ section: { kind, statements } }: { section: AnswerSection }) {
  const { t } = useTranslation('chat');

  if (kind === 'reasons') {
    return (
      <Text selectable>
        <Paragraph statements={statements} />
      </Text>
    );
  }
  if (kind === 'history') {
    return (
      <Notice>
        <Paragraph statements={statements} />
      </Notice>
    );
  }
  return (
    <Column gap="sm">
      <SectionLabel>{t(`sections.${kind}`)}</SectionLabel>
      {kind === 'tellVet' ? (
        <Card style={styles.vetCard}>
          {statements.map((statement, index) => (
            <Text key={index} selectable variant="note">
              <CitedText statement={statement} />
            </Text>
          ))}
        </Card>
      ) : (
        statements.map((statement, index) => (
          <StepRow key={index} tone={kind === 'goNow' ? 'warning' : statement.tone}>
            <CitedText statement={statement} />
          </StepRow>
        ))
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  vetCard: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
});
