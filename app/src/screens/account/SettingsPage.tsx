import { formatHour } from '@fees/core/calendar';
import {
  CHANNELS,
  newInstitute,
  type Institute,
  type InstituteEdit,
} from '@fees/core/api/institutes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCY_OPTIONS, zoneOptions } from '../../components/settings/choices';
import { ChoiceSetting } from '../../components/settings/ChoiceSetting';
import { DeletionNotice } from '../../components/settings/DeletionNotice';
import { DeletionSheet } from '../../components/settings/DeletionSheet';
import { PlanUsage } from '../../components/settings/PlanUsage';
import { TextSetting } from '../../components/settings/TextSetting';
import { Page, SettingsGroup, SettingsRow, showToast } from '../../components/ui';
import { useSettings, useSettingsChange } from '../../hooks/useSettings';
import { useGo } from '../../navigation/useGo';

const FIRST_HOUR_LISTED = 6;
const HOUR_OPTIONS = Array.from({ length: 24 }, (_, index) => {
  const value = (FIRST_HOUR_LISTED + index) % 24;
  return { value, label: formatHour(value) };
});

function InstituteSettings({ institute }: { institute: Institute }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const change = useSettingsChange();
  const save = (edit: InstituteEdit): Promise<void> =>
    change(edit).then(() => showToast(t('common.saved')));
  return (
    <>
      <SettingsGroup title={t('account.settings.reminders')}>
        <TextSetting
          title={t('auth.institute.senderName')}
          hint={t('auth.institute.senderHint')}
          icon="create-outline"
          tone="pink"
          rule={newInstitute.shape.senderName}
          value={institute.senderName}
          onChange={(senderName) => save({ senderName })}
        />
        <ChoiceSetting
          title={t('account.settings.channel')}
          icon="chatbubbles-outline"
          tone="success"
          options={CHANNELS.map((value) => ({
            value,
            label: t(`reminders.channels.${value}`),
          }))}
          value={institute.reminderChannel}
          onChange={(reminderChannel) => save({ reminderChannel })}
        />
        <ChoiceSetting
          title={t('account.settings.sendTime')}
          icon="alarm-outline"
          tone="warning"
          options={HOUR_OPTIONS}
          value={institute.reminderHour}
          onChange={(reminderHour) => save({ reminderHour })}
        />
        <SettingsRow
          title={t('account.settings.wording')}
          hint={t('account.settings.wordingHint')}
          icon="notifications-outline"
          tone="violet"
          onPress={() => go.to('ReminderSettings')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('account.settings.institute')}>
        <TextSetting
          title={t('auth.institute.name')}
          icon="school-outline"
          tone="primary"
          rule={newInstitute.shape.name}
          value={institute.name}
          onChange={(name) => save({ name })}
        />
        <ChoiceSetting
          title={t('auth.institute.timeZone')}
          icon="globe-outline"
          tone="info"
          options={zoneOptions()}
          value={institute.timeZone}
          onChange={(timeZone) => save({ timeZone })}
        />
        <ChoiceSetting
          title={t('auth.institute.currency')}
          icon="cash-outline"
          tone="success"
          options={CURRENCY_OPTIONS}
          value={institute.currency}
          onChange={(currency) => save({ currency })}
        />
      </SettingsGroup>
    </>
  );
}

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const settings = useSettings();
  const [deleting, setDeleting] = useState(false);
  return (
    <Page
      title={t('more.Settings.title')}
      subtitle={t('more.Settings.hint')}
      query={settings}
      footer={settings.data?.deletion && <DeletionNotice />}
    >
      {(institute) => (
        <>
          <PlanUsage institute={institute} />
          <InstituteSettings institute={institute} />
          <SettingsGroup title={t('account.settings.support')}>
            <SettingsRow
              title={t('more.Help.title')}
              hint={t('more.Help.hint')}
              icon="help-circle-outline"
              tone="success"
              onPress={() => go.to('Help')}
            />
            {institute.deletion ? null : (
              <SettingsRow
                title={t('account.deletion.title')}
                hint={t('account.deletion.hint')}
                icon="trash-outline"
                tone="danger"
                onPress={() => setDeleting(true)}
              />
            )}
          </SettingsGroup>
          {deleting ? <DeletionSheet onClose={() => setDeleting(false)} /> : null}
        </>
      )}
    </Page>
  );
}
