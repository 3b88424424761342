import { PERMISSIONS, type Permission } from '@fees/core/permissions';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame, SwitchRow, useField, type FieldProps, type IconName } from '../ui';

export const PERMISSION_ICONS: Record<Permission, IconName> = {
  payments: 'cash-outline',
  attendance: 'checkmark-done-outline',
  students: 'person-add-outline',
  reports: 'bar-chart-outline',
};

export function PermissionsField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'form' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Permission[], Values>(props);
  return (
    <FieldFrame label={t('account.team.access')} hint={t('account.team.accessHint')} error={error}>
      <View>
        {PERMISSIONS.map((permission) => (
          <SwitchRow
            key={permission}
            icon={PERMISSION_ICONS[permission]}
            title={t(`account.permissions.${permission}.title`)}
            hint={t(`account.permissions.${permission}.hint`)}
            value={value?.includes(permission) ?? false}
            onChange={() => onChange(xor(value, [permission]))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
