import { newInstitute } from '@fees/core/api/institutes';
import { formatPhone } from '@fees/core/phone';
import { isTimeZone } from '@fees/core/zone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCY_OPTIONS, zoneOptions } from '../../components/settings/choices';
import { SelectField } from '../../components/ui/fields/PickerFields';
import { TextField } from '../../components/ui/fields/TextField';
import { Notice } from '../../components/ui/Notice';
import { FormPage } from '../../components/ui/pages/FormPage';
import { useAccountDeletion } from '../../hooks/useAccount';
import { refreshMe, useInstituteCreation, useMe } from '../../hooks/useMe';
import { signOutWithWarning } from '../../hooks/useOutbox';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const SENDER_NAME_LENGTH = 40;
const INDIA = 'Asia/Kolkata';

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
  const deleteAccount = useAccountDeletion();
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
      menu={[
        { icon: 'log-out-outline', label: t('common.signOut'), onPress: signOutWithWarning },
        {
          icon: 'trash-outline',
          tone: 'danger',
          label: t('account.profile.delete'),
          onPress: deleteAccount,
        },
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
        options={zoneOptions()}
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
