import { enrolmentFields, MOST_MONTHS_AHEAD, type Enrolment } from '@fees/core/api/plans';
import { addMonths, monthOf } from '@fees/core/calendar';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChosenStudentsField } from '../../components/plans/ChosenStudentsField';
import { ImpactCard } from '../../components/plans/ImpactCard';
import { planOption } from '../../components/plans/planWords';
import {
  FormPage,
  MonthField,
  SegmentedSwitch,
  SelectField,
  showToast,
  SwitchField,
} from '../../components/ui';
import { useBatches } from '../../hooks/useBatches';
import { useEnrol, useEnrolmentImpact, useFeePlans } from '../../hooks/useFeePlans';
import { useMoney } from '../../hooks/useMembership';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { useGo, useParams } from '../../navigation/useGo';
import { messageOf } from '../../services/ApiError';

type Group = 'batch' | 'chosen' | 'everyone';

function EnrolmentImpact({ planId, who }: { planId: string; who: Enrolment }): ReactElement {
  return <ImpactCard query={useEnrolmentImpact(planId, who)} />;
}

export function PlanStudentsPage(): ReactElement {
  const { t } = useTranslation();
  const { planId, batchId } = useParams('PlanStudents');
  const [go, money, thisMonth] = [useGo(), useMoney(), monthOf(useToday())];
  const [{ data: plans = [] }, batches, enrol] = [useFeePlans(), useBatches(), useEnrol(planId)];
  const [group, setGroup] = useState<Group>('batch');
  // To the server, a move that names nobody moves everyone. Here that must be asked for.
  const schema = useMemo(
    () =>
      enrolmentFields.refine(
        (who) => group === 'everyone' || who.batchId || who.studentIds?.length,
        {
          path: [group === 'batch' ? 'batchId' : 'studentIds'],
          error: t('plans.enrol.nobodyChosen'),
        },
      ),
    [group, t],
  );
  const form = useSchemaForm({
    schema,
    defaultValues: { batchId, fromMonth: thisMonth, keepDiscounts: true },
    onSubmit: async (who) => {
      const { students } = await enrol.mutateAsync(who);
      showToast(students ? t('plans.enrol.done', { count: students }) : t('plans.impact.nobody'));
      go.back();
    },
  });
  const typed = useWatch({ control: form.control });
  const isMove = Boolean(typed.fromPlanId);
  if (!isMove && group === 'everyone') setGroup('batch');
  const who = schema.safeParse(typed).data;
  const groups: Group[] = isMove ? ['batch', 'chosen', 'everyone'] : ['batch', 'chosen'];

  function chooseGroup(next: Group): void {
    setGroup(next);
    form.setValue('batchId', null);
    form.setValue('studentIds', []);
    form.clearProblems();
  }

  function startMove(): void {
    // This month is billed already, so a move normally begins with the next.
    if (typed.fromMonth === thisMonth) form.setValue('fromMonth', addMonths(thisMonth, 1));
  }

  return (
    <FormPage
      form={form}
      title={t('plans.enrol.title')}
      subtitle={plans.find(({ id }) => id === planId)?.name}
      submitLabel={t(isMove ? 'plans.enrol.move' : 'plans.enrol.add')}
    >
      <SelectField
        optional
        form={form}
        name="fromPlanId"
        icon="swap-horizontal-outline"
        label={t('plans.enrol.fromPlan')}
        placeholder={t('plans.enrol.noMove')}
        onPicked={startMove}
        options={plans.filter(({ id }) => id !== planId).map((plan) => planOption(plan, money))}
      />
      <SegmentedSwitch
        label={t('plans.enrol.who')}
        value={group}
        onChange={chooseGroup}
        options={groups.map((value) => ({ value, label: t(`plans.enrol.groups.${value}`) }))}
      />
      {group === 'batch' ? (
        <SelectField
          form={form}
          name="batchId"
          icon="albums-outline"
          label={t('plans.enrol.batch')}
          hint={batches.error ? messageOf(batches.error) : undefined}
          options={(batches.data ?? [])
            .filter(({ archived }) => !archived)
            .map(({ id, name }) => ({ value: id, label: name }))}
        />
      ) : null}
      {group === 'chosen' ? <ChosenStudentsField form={form} /> : null}
      <MonthField
        form={form}
        name="fromMonth"
        label={t('plans.price.fromMonth')}
        hint={t('plans.enrol.fromHint')}
        min={thisMonth}
        max={addMonths(thisMonth, MOST_MONTHS_AHEAD)}
      />
      {isMove ? (
        <SwitchField
          form={form}
          name="keepDiscounts"
          label={t('plans.enrol.keepDiscounts')}
          hint={t('plans.enrol.keepHint')}
        />
      ) : null}
      {who ? <EnrolmentImpact planId={planId} who={who} /> : null}
    </FormPage>
  );
}
