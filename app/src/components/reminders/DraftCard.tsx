import type { DraftText } from '@fees/core/api/reminders';
import { formatPhone } from '@fees/core/phone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import { useSkip } from '../../hooks/useReminders';
import { AppText, Button, Column, confirm, Row, RowCard, showToast } from '../ui';
import { TextBubble } from './TextBubble';

export const studentNames = (text: DraftText): string =>
  text.students.map(({ name }) => name).join(', ');

interface Props {
  text: DraftText;
  /** Said under the text, in place of its channel alone. */
  note?: ReactNode;
  large?: boolean;
}

/** A text that has not gone yet, which can still be skipped. */
export function DraftCard({ text, note, large }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const skip = useSkip();
  const name = studentNames(text);

  async function askToSkip(): Promise<void> {
    const agreed = await confirm({
      title: t('reminders.upcoming.skipTitle'),
      message: t('reminders.upcoming.skipMessage', { name: text.payerName || name }),
      confirmLabel: t('reminders.upcoming.skip'),
    });
    if (!agreed) return;
    await skip(text.reminderIds);
    showToast(t('reminders.upcoming.skipped'));
  }

  return (
    <RowCard
      initials={text.students[0]?.name}
      title={name}
      subtitle={[text.payerName, formatPhone(text.toPhone)].filter(Boolean).join('\n')}
      amount={money(text.amount)}
    >
      <TextBubble body={text.body} large={large} />
      <Row>
        <Column grow>
          <AppText variant="hint">
            {t(`reminders.channels.${text.channel}`)}
            {note ? ' · ' : null}
            {note}
          </AppText>
        </Column>
        <Button
          small
          variant="text"
          label={t('reminders.upcoming.skip')}
          spokenLabel={t('reminders.upcoming.skipFor', { name })}
          onPress={askToSkip}
        />
      </Row>
    </RowCard>
  );
}
