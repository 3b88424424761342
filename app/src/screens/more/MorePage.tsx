import type { Need } from '@fees/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSetting } from '../../components/settings/ChoiceSetting';
import { DeletionNotice } from '../../components/settings/DeletionNotice';
import type { IconName } from '../../components/ui/Icon';
import { Page } from '../../components/ui/pages/Page';
import { SettingsGroup, SettingsRow } from '../../components/ui/SettingsGroup';
import { useMe } from '../../hooks/useMe';
import { useCan, useMembership } from '../../hooks/useMembership';
import { useServerInfo } from '../../hooks/useSignIn';
import type { more } from '../../i18n/en/more';
import { isTab, TAB_UNDER_MORE } from '../../navigation/tabs';
import { useGo } from '../../navigation/useGo';
import { switchInstitute } from '../../services/session';
import type { Tone } from '../../theme';

interface Entry {
  screen: Exclude<keyof typeof more, 'owner' | 'staff' | 'groups'>;
  icon: IconName;
  tone: Tone;
  need: Need;
}

const GROUPS: [keyof typeof more.groups, Entry[]][] = [
  [
    'money',
    [
      { screen: 'FeePlans', icon: 'pricetags-outline', tone: 'success', need: 'payments' },
      { screen: 'Reminders', icon: 'notifications-outline', tone: 'warning', need: 'payments' },
      { screen: 'Reports', icon: 'bar-chart-outline', tone: 'info', need: ['reports', 'payments'] },
    ],
  ],
  [
    'teaching',
    [
      { screen: 'Batches', icon: 'albums-outline', tone: 'violet', need: 'member' },
      { screen: 'Subjects', icon: 'book-outline', tone: 'pink', need: 'owner' },
    ],
  ],
  [
    'institute',
    [
      { screen: 'Team', icon: 'people-circle-outline', tone: 'info', need: 'owner' },
      { screen: 'Activity', icon: 'time-outline', tone: 'warning', need: 'owner' },
      { screen: 'Settings', icon: 'settings-outline', tone: 'primary', need: 'owner' },
      { screen: 'DemoPanel', icon: 'flask-outline', tone: 'pink', need: 'member' },
    ],
  ],
  [
    'you',
    [
      { screen: 'AcceptInvite', icon: 'mail-unread-outline', tone: 'warning', need: 'member' },
      { screen: 'Account', icon: 'person-outline', tone: 'violet', need: 'member' },
      { screen: 'Help', icon: 'help-circle-outline', tone: 'success', need: 'member' },
    ],
  ],
];

export function MorePage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const { invites, memberships } = useMe();
  const { role, institute } = useMembership();
  const isDemo = useServerInfo().data?.demo === true;

  function isOffered({ screen, need }: Entry): boolean {
    if (screen === 'DemoPanel') return isDemo;
    if (screen === 'AcceptInvite') return invites.length > 0;
    return can(need) && (!isTab(screen) || screen === TAB_UNDER_MORE[role]);
  }

  return (
    <Page title={t('common.tabs.More')} subtitle={`${institute.name} · ${t(`more.${role}`)}`}>
      <DeletionNotice />
      {memberships.length > 1 ? (
        <SettingsGroup>
          <ChoiceSetting
            title={t('account.profile.switch')}
            icon="swap-horizontal-outline"
            tone="primary"
            options={memberships.map((each) => ({
              value: each.instituteId,
              label: each.institute.name,
              hint: t(`more.${each.role}`),
            }))}
            value={institute.id}
            onChange={switchInstitute}
          />
        </SettingsGroup>
      ) : null}
      {GROUPS.filter(([, entries]) => entries.some(isOffered)).map(([group, entries]) => (
        <SettingsGroup key={group} title={t(`more.groups.${group}`)}>
          {entries.filter(isOffered).map(({ screen, icon, tone }) => (
            <SettingsRow
              key={screen}
              icon={icon}
              tone={tone}
              title={t(`more.${screen}.title`)}
              hint={t(`more.${screen}.hint`)}
              onPress={() => go.to(screen)}
            />
          ))}
        </SettingsGroup>
      ))}
    </Page>
  );
}
