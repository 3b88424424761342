import { CHANNELS } from '@fees/core/api/institutes';
import type { Student } from '@fees/core/api/students';
import { formatDay } from '@fees/core/calendar';
import { LANGUAGES } from '@fees/core/reminders/wording';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoicesChange, useReminderChoices } from '../../hooks/useReminders';
import {
  OptionSheet,
  QueryFallback,
  SettingsGroup,
  SettingsRow,
  showFailure,
  SwitchRow,
} from '../ui';
import { PromiseSheet } from './PromiseSheet';

/** For those who may see payments. */
export function StudentReminderCard({
  student,
}: {
  student: Pick<Student, 'id' | 'phoneValid'>;
}): ReactElement {
  const { t } = useTranslation();
  const query = useReminderChoices(student.id);
  const change = useChoicesChange(student.id);
  const [sheet, setSheet] = useState<'promise' | 'language' | 'channel'>();
  if (!query.data) return <QueryFallback query={query} />;
  const { language, channel, optedOut, promisedOn, held } = query.data;
  const close = (): void => setSheet(undefined);
  const channels = [
    { value: null, label: t('reminders.student.usualChannel') },
    ...CHANNELS.map((value) => ({ value, label: t(`reminders.channels.${value}`) })),
  ];
  const state = !student.phoneValid
    ? 'noPhone'
    : optedOut
      ? 'optedOut'
      : held
        ? 'held'
        : 'sendHint';
  const reachable = student.phoneValid && !optedOut;

  return (
    <>
      <SettingsGroup title={t('reminders.title')}>
        <SwitchRow
          icon="notifications-outline"
          title={t('reminders.student.send')}
          hint={t(`reminders.student.${state}`)}
          value={reachable}
          disabled={!student.phoneValid}
          onChange={(on) => change({ optedOut: !on })}
        />
        <SettingsRow
          icon="calendar-outline"
          tone="warning"
          title={t('reminders.promise.title')}
          hint={promisedOn ? formatDay(promisedOn) : t('reminders.promise.hint')}
          onPress={() => setSheet('promise')}
        />
        {reachable && (
          <SettingsRow
            icon="language-outline"
            tone="violet"
            title={t('reminders.student.language')}
            hint={t(`reminders.languages.${language}`)}
            onPress={() => setSheet('language')}
          />
        )}
        {reachable && (
          <SettingsRow
            icon="chatbubble-outline"
            tone="success"
            title={t('reminders.student.channel')}
            hint={channels.find(({ value }) => value === channel)?.label}
            onPress={() => setSheet('channel')}
          />
        )}
      </SettingsGroup>
      {sheet === 'promise' ? (
        <PromiseSheet studentId={student.id} promisedOn={promisedOn} onClose={close} />
      ) : null}
      <OptionSheet
        visible={sheet === 'language'}
        title={t('reminders.student.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`reminders.languages.${value}`) }))}
        selected={[language]}
        onPick={(picked) => void change({ language: picked }).catch(showFailure)}
        onClose={close}
      />
      <OptionSheet
        visible={sheet === 'channel'}
        title={t('reminders.student.channel')}
        options={channels}
        selected={[channel]}
        onPick={(picked) => void change({ channel: picked }).catch(showFailure)}
        onClose={close}
      />
    </>
  );
}
