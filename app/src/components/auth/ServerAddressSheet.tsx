import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { i18n } from '../../i18n';
import { chooseServer } from '../../services/session';
import { TextField } from '../ui/fields/TextField';
import { FormSheet } from '../ui/FormSheet';

const serverAddress = z.object({
  address: z
    .string()
    .trim()
    .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, ''))
    .regex(/^https?:\/\/[\w.-]+(:\d+)?(\/[\w./-]*)?$/i, {
      error: () => i18n.t('auth.server.invalid'),
    }),
});

export function ServerAddressSheet({
  current,
  onClose,
}: {
  current: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: serverAddress,
    defaultValues: { address: current },
    onSubmit: async ({ address }) => {
      await chooseServer(address);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('auth.server.title')} onClose={onClose}>
      <TextField
        form={form}
        name="address"
        label={t('auth.server.title')}
        hint={t('auth.server.hint')}
        placeholder={t('auth.server.example')}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
