import { fieldsOf, newFeePlan, type ListedPlan } from '@fees/core/api/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_PLAN } from '../../components/plans/planDraft';
import { PlanInputs } from '../../components/plans/PlanInputs';
import { FormPage, Page, showToast } from '../../components/ui';
import { useAddPlan, useEditPlan, useFeePlan } from '../../hooks/useFeePlans';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useGo, useParams } from '../../navigation/useGo';

interface Props {
  title: string;
  saved?: ListedPlan;
  original?: ListedPlan;
}

function PlanEditor({ title, saved, original }: Props): ReactElement {
  const { t } = useTranslation();
  const [go, add, edit] = [useGo(), useAddPlan(), useEditPlan(saved?.id ?? '')];
  const copy = original && {
    ...fieldsOf(original),
    name: t('plans.form.copyName', { name: original.name }),
  };
  const form = useSchemaForm({
    schema: newFeePlan,
    defaultValues: saved ? fieldsOf(saved) : (copy ?? BLANK_PLAN),
    onSubmit: async (values, id) => {
      const plan = await (saved ? edit.mutateAsync(values) : add.mutateAsync({ ...values, id }));
      showToast(t('common.saved'));
      if (original) go.replace('FeePlanDetail', { planId: plan.id });
      else go.back();
    },
  });
  return (
    <FormPage form={form} title={title} submitLabel={t('plans.form.save')}>
      <PlanInputs form={form} saved={saved} />
    </FormPage>
  );
}

export function FeePlanFormPage(): ReactElement {
  const { t } = useTranslation();
  const { planId, copyOf } = useParams('FeePlanForm');
  const sourceId = planId ?? copyOf;
  const source = useFeePlan(sourceId ?? '', Boolean(sourceId));
  const title = t(planId ? 'plans.form.edit' : 'plans.create');
  if (sourceId && !source.data) return <Page title={title} query={source} shape="card" />;
  return <PlanEditor title={title} {...{ [planId ? 'saved' : 'original']: source.data }} />;
}
