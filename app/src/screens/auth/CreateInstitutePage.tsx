import { newInstitute } from '@fees/core/api/institutes';
import { CURRENCIES, currencySymbol } from '@fees/core/money';
import { formatPhone } from '@fees/core/phone';
import { isTimeZone, timeZoneNames } from '@fees/core/zone';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/ui/fields/PickerFields';
import { TextField } from '../../components/ui/fields/TextField';
import { Notice } from '../../components/ui/Notice';
import { FormPage } from '../../components/ui/pages/FormPage';
import { refreshMe, useInstituteCreation, useMe } from '../../hooks/useMe';
import { signOutWithWarning } from '../../hooks/useOutbox';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const SENDER_NAME_LENGTH = 40;
const INDIA = 'Asia/Kolkata';

const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({
  value,
  label: currencySymbol(value) === value ? value : `${value} (${currencySymbol(value)})`,
}));

function deviceZone(): string {
  const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  // Many devices still report India's zone by its old name.
  return isTimeZone(zone) && zone !== 'Asia/Calcutta' ? zone : INDIA;
}

export function CreateInstitutePage(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const create = useInstituteCreation();
  const [senderTyped, setSenderTyped] = useState(false);
  const zones = useMemo(
    () => timeZoneNames().map((value) => ({ value, label: value.replaceAll('_', ' ') })),
    [],
  );
  const form = useSchemaForm({
    schema: newInstitute,
    defaultValues: { name: '', senderName: '', currency: 'INR', timeZone: deviceZone() },
    onSubmit: (values, id) => create({ ...values, id }),
  });

  function suggestSender(name: string): void {
    if (!senderTyped)
      form.setValue('senderName', name.slice(0, SENDER_NAME_LENGTH), {
        shouldValidate: form.formState.isSubmitted,
      });
  }

  return (
    <FormPage
      form={form}
      title={t('auth.institute.title')}
      subtitle={t('auth.institute.subtitle')}
      submitLabel={t('auth.institute.title')}
      actions={[
        { icon: 'log-out-outline', label: t('common.signOut'), onPress: signOutWithWarning },
      ]}
    >
      <TextField
        form={form}
        name="name"
        label={t('auth.institute.name')}
        placeholder={t('auth.institute.nameExample')}
        icon="school-outline"
        autoCapitalize="words"
        onChangeText={suggestSender}
      />
      <TextField
        form={form}
        name="senderName"
        label={t('auth.institute.senderName')}
        hint={t('auth.institute.senderHint')}
        icon="chatbubble-ellipses-outline"
        autoCapitalize="words"
        onChangeText={() => setSenderTyped(true)}
      />
      <SelectField
        form={form}
        name="currency"
        label={t('auth.institute.currency')}
        icon="cash-outline"
        options={CURRENCY_OPTIONS}
      />
      <SelectField
        form={form}
        name="timeZone"
        label={t('auth.institute.timeZone')}
        hint={t('auth.institute.timeZoneHint')}
        icon="globe-outline"
        options={zones}
      />
      <Notice
        tone="neutral"
        icon="people-outline"
        message={t('auth.institute.invited', {
          contact: user.phone ? formatPhone(user.phone) : (user.email ?? ''),
        })}
        action={{ label: t('auth.institute.checkInvites'), onPress: refreshMe }}
      />
    </FormPage>
  );
}
