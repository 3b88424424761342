import { newFeePlan, termsOf } from '@fees/core/api/plans';
import { addDays, formatDay, formatHour, formatShortDay } from '@fees/core/calendar';
import { sampleDues } from '@fees/core/ledger/sampleDues';
import { lateFeeDay } from '@fees/core/ledger/status';
import type { PlanTerms } from '@fees/core/ledger/types';
import { reminderTimes, type SendTime } from '@fees/core/reminders/plan';
import { Fragment, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/useMembership';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { serverClock } from '../../services/serverClock';
import { AppText, Card, Column, Divider, KeyValue, QueryView } from '../ui';
import type { PlanDraft } from './planDraft';

function DueLines({ terms, sendTime }: { terms: PlanTerms; sendTime: SendTime }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const { startDate, dues } = sampleDues(terms, today);
  return (
    <>
      <AppText variant="hint">
        {t('plans.preview.hint', {
          day: formatShortDay(startDate),
          hour: formatHour(sendTime.reminderHour),
        })}
      </AppText>
      {dues.map((due) => {
        const days = reminderTimes(due, terms, sendTime)
          .filter(({ at }) => at >= serverClock.now())
          .map(({ dayOffset }) => formatShortDay(addDays(due.payBy, dayOffset)))
          .join(', ');
        return (
          <Fragment key={due.dueDate}>
            <Divider />
            <Column gap={2}>
              <KeyValue
                strong
                label={formatDay(due.dueDate)}
                hint={due.periodLabel}
                value={money(due.amount)}
              />
              <AppText variant="hint" tone="primary">
                {days ? t('plans.preview.reminders', { days }) : t('plans.preview.noReminders')}
              </AppText>
              {due.lateFee > 0 ? (
                <AppText variant="hint">
                  {t('plans.preview.late', {
                    amount: money(due.lateFee),
                    day: formatShortDay(lateFeeDay(due)),
                  })}
                </AppText>
              ) : null}
            </Column>
          </Fragment>
        );
      })}
    </>
  );
}

interface Props {
  form: SchemaForm<PlanDraft>;
  /** Prices that are set for months to come. */
  prices?: PlanTerms['prices'];
}

export function SchedulePreview({ form, prices = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const typed = useWatch({ control: form.control });
  // The dues do not depend on the name, so they show before it is typed.
  const { data } = newFeePlan.safeParse({ ...typed, name: '-' });
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('plans.preview.title')}
      </AppText>
      {data ? (
        <QueryView query={settings} shape="card">
          {(sendTime) => (
            <DueLines terms={{ ...termsOf(data), id: '', prices }} sendTime={sendTime} />
          )}
        </QueryView>
      ) : (
        <AppText variant="hint">{t('plans.preview.waiting')}</AppText>
      )}
    </Card>
  );
}
