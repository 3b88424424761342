import { instituteEdit } from '@fees/core/api/institutes';
import { LANGUAGES, STAGES } from '@fees/core/reminders/wording';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSetting } from '../../components/settings/TextSetting';
import { Page, SettingsGroup, SettingsRow, showToast, SwitchRow } from '../../components/ui';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { usePause, useReminderSettings } from '../../hooks/useReminders';
import { useSettings, useSettingsChange } from '../../hooks/useSettings';
import { useGo } from '../../navigation/useGo';
import { deviceAlerts } from '../../platform/deviceAlerts';

const STAGE_LOOKS = {
  before: { icon: 'time-outline', tone: 'info' },
  today: { icon: 'today-outline', tone: 'violet' },
  overdue: { icon: 'alarm-outline', tone: 'warning' },
} as const;

export function ReminderSettingsPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const query = useReminderSettings();
  const { data: institute } = useSettings();
  const setPaused = usePause();
  const { permission, ask } = useAlertPermission();
  const save = useSettingsChange();
  return (
    <Page title={t('reminders.settings.title')} query={query}>
      {({ paused, wordings }) => (
        <>
          <SettingsGroup title={t('reminders.settings.sending')}>
            <SwitchRow
              icon="pause-outline"
              tone="warning"
              title={t('reminders.settings.pause')}
              hint={t('reminders.settings.pauseHint')}
              value={paused}
              onChange={setPaused}
            />
            {institute ? (
              <TextSetting
                icon="wallet-outline"
                tone="success"
                title={t('reminders.settings.upi')}
                hint={t('reminders.settings.upiHint')}
                inputMode="email"
                rule={instituteEdit.shape.upiId.unwrap()}
                value={institute.upiId}
                onChange={(upiId) => save({ upiId }).then(() => showToast(t('common.saved')))}
              />
            ) : null}
            <SettingsRow
              icon="options-outline"
              title={t('reminders.settings.time')}
              onPress={() => go.to('Settings')}
            />
            {permission && permission !== 'unavailable' && (
              <SettingsRow
                icon="notifications-outline"
                tone="pink"
                title={t('reminders.settings.alerts')}
                hint={t('reminders.settings.alertsHint')}
                value={t(`reminders.settings.permissions.${permission}`)}
                onPress={permission === 'unasked' ? ask : (deviceAlerts.openSettings ?? undefined)}
              />
            )}
          </SettingsGroup>
          {LANGUAGES.map((language) => (
            <SettingsGroup
              key={language}
              title={t('reminders.settings.wording', {
                language: t(`reminders.languages.${language}`),
              })}
            >
              {STAGES.map((stage) => (
                <SettingsRow
                  key={stage}
                  {...STAGE_LOOKS[stage]}
                  title={t(`reminders.wording.stages.${stage}`)}
                  value={
                    wordings.some(
                      ({ key, isDefault }) => key === `${stage}.${language}` && !isDefault,
                    )
                      ? t('reminders.wording.edited')
                      : undefined
                  }
                  onPress={() => go.to('ReminderWording', { stage, language })}
                />
              ))}
            </SettingsGroup>
          ))}
        </>
      )}
    </Page>
  );
}
