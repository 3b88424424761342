import type { Enrolment } from '@fees/core/api/plans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { StudentPickerSheet } from '../students/StudentPickerSheet';
import { Button } from '../ui';
import { FieldFrame, useField } from '../ui/fields/FieldFrame';

export function ChosenStudentsField({ form }: { form: SchemaForm<Enrolment> }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<string[], Enrolment>({ form, name: 'studentIds' });
  const [picking, setPicking] = useState(false);
  const count = value?.length ?? 0;
  return (
    <FieldFrame label={t('plans.impact.students')} error={error}>
      <Button
        variant="outline"
        icon="people-outline"
        label={count ? t('plans.enrol.chosenCount', { count }) : t('plans.enrol.choose')}
        onPress={() => setPicking(true)}
      />
      {picking ? (
        <StudentPickerSheet
          title={t('plans.enrol.choose')}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      ) : null}
    </FieldFrame>
  );
}
