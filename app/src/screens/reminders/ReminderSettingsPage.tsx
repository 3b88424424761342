import { instituteEdit } from '@fees/core/api/institutes';
import { LANGUAGES, STAGES } from '@fees/core/reminders/wording';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormSheet,
  Page,
  SettingsGroup,
  SettingsRow,
  showToast,
  SwitchRow,
  TextField,
} from '../../components/ui';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { usePause, useReminderSettings } from '../../hooks/useReminders';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSettings, useSettingsChange } from '../../hooks/useSettings';
import { useGo } from '../../navigation/useGo';
import { deviceAlerts } from '../../platform/deviceAlerts';

const STAGE_LOOKS = {
  before: { icon: 'time-outline', tone: 'info' },
  today: { icon: 'today-outline', tone: 'violet' },
  overdue: { icon: 'alarm-outline', tone: 'warning' },
} as const;

function UpiSheet({ upiId, onClose }: { upiId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const save = useSettingsChange();
  const form = useSchemaForm({
    schema: instituteEdit,
    defaultValues: { upiId },
    async onSubmit(values) {
      await save(values);
      onClose();
      showToast(t('common.saved'));
    },
  });
  const label = t('reminders.settings.upi');
  return (
    <FormSheet form={form} title={label} onClose={onClose}>
      <TextField
        form={form}
        name="upiId"
        label={label}
        hint={t('reminders.settings.upiField')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

export function ReminderSettingsPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const query = useReminderSettings();
  const { data: institute } = useSettings();
  const setPaused = usePause();
  const { permission, ask } = useAlertPermission();
  const [editingUpi, setEditingUpi] = useState(false);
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
            <SettingsRow
              icon="wallet-outline"
              tone="success"
              title={t('reminders.settings.upi')}
              hint={institute?.upiId || t('reminders.settings.upiHint')}
              onPress={() => setEditingUpi(true)}
            />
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
          {editingUpi && institute ? (
            <UpiSheet upiId={institute.upiId} onClose={() => setEditingUpi(false)} />
          ) : null}
        </>
      )}
    </Page>
  );
}
