import { testSend, type TestSend } from '@fees/core/api/reminders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useMe';
import { useReminderSummary, useTestSend } from '../../hooks/useReminders';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { openMessage } from '../../services/handover';
import { AppText, FormSheet, PhoneField, showToast } from '../ui';

export function TestSendSheet({
  test,
  onClose,
}: {
  test: TestSend;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const sendTest = useTestSend();
  const automatic = useReminderSummary().data?.automaticChannels.includes(test.channel);
  const form = useSchemaForm({
    schema: testSend,
    defaultValues: { ...test, phone: '' },
    async onSubmit(values) {
      if (automatic) await sendTest(values).then(() => showToast(t('reminders.wording.testSent')));
      else if (!(await openMessage(test.channel, () => sendTest(values)))) return;
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('reminders.wording.test')}
      submitLabel={t('reminders.wording.testSubmit')}
      onClose={onClose}
    >
      <AppText tone="muted">
        {t('reminders.wording.testHint', { channel: t(`reminders.channels.${test.channel}`) })}
      </AppText>
      {user.phone ? null : (
        <PhoneField form={form} name="phone" label={t('reminders.wording.testPhone')} />
      )}
    </FormSheet>
  );
}
