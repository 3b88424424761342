import type { DueStory } from '@fees/core/api/dues';
import { formatDay } from '@fees/core/calendar';
import { lateFeeDay } from '@fees/core/ledger/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dueBadge } from '../../components/fees/dueBadge';
import { DueChanges } from '../../components/fees/DueChanges';
import { DueSum } from '../../components/fees/DueSum';
import { reminderBadge } from '../../components/reminders/statusBadge';
import {
  AppText,
  Badge,
  Button,
  Card,
  Notice,
  Page,
  Row,
  RowCard,
  SectionHeading,
} from '../../components/ui';
import { useCan, useMoney } from '../../hooks/useMembership';
import { useDueStory } from '../../hooks/useStudentFees';
import { useInstantFormat, useToday } from '../../hooks/useToday';
import { useGo, useParams } from '../../navigation/useGo';
import { space } from '../../theme';

function Standing({ due }: { due: DueStory }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const today = useToday();
  const isOpen = due.unsettled > 0;
  const lateFeeLooms = isOpen && due.lateFee > 0 && !due.lateFeeWaivedOn && lateFeeDay(due) > today;
  return (
    <Card gap={space.sm}>
      <Row spread wrap>
        <AppText variant="figure" tone={due.status === 'overdue' ? 'danger' : 'primary'}>
          {money(due.unsettled || due.amount + due.lateFeeApplied)}
        </AppText>
        <Badge {...dueBadge(due)} />
      </Row>
      <AppText tone="muted">
        {due.payBy === due.dueDate
          ? t('fees.tab.dueOn', { date: formatDay(due.dueDate) })
          : t('fees.due.dates', { due: formatDay(due.dueDate), payBy: formatDay(due.payBy) })}
      </AppText>
      {lateFeeLooms ? (
        <AppText variant="hint">
          {t('fees.due.lateFeeAhead', {
            amount: money(due.lateFee),
            date: formatDay(lateFeeDay(due)),
          })}
        </AppText>
      ) : null}
      {isOpen ? (
        <Button
          icon="cash-outline"
          label={t('payments.record')}
          onPress={() => go.to('RecordPayment', { studentId: due.studentId, dueId: due.id })}
        />
      ) : null}
    </Card>
  );
}

function History({ due }: { due: DueStory }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const when = useInstantFormat();
  return (
    <>
      <SectionHeading title={t('fees.due.payments')} icon="cash-outline" />
      {due.payments.length === 0 ? (
        <AppText tone="muted">{t('fees.due.noPayments')}</AppText>
      ) : null}
      {due.payments.map(({ id, paidOn, amount, share, ...payment }) => {
        const method = t(`payments.methods.${payment.method}`);
        return (
          <RowCard
            key={id}
            title={formatDay(paidOn)}
            subtitle={
              share < amount ? t('fees.due.partOf', { method, amount: money(amount) }) : method
            }
            amount={money(share)}
            amountTone="success"
            onPress={() => go.to('Receipt', { paymentId: id })}
          />
        );
      })}
      <SectionHeading title={t('fees.due.reminders')} icon="notifications-outline" />
      {due.reminders.length === 0 ? (
        <AppText tone="muted">{t('fees.due.noReminders')}</AppText>
      ) : null}
      {due.reminders.map((reminder) => (
        <RowCard
          key={reminder.id}
          title={when(reminder.scheduledFor)}
          subtitle={reminder.reason ? t(`reminders.reasons.${reminder.reason}`) : undefined}
          badge={reminderBadge(reminder.status)}
        />
      ))}
    </>
  );
}

export function DueDetailPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const query = useDueStory(useParams('DueDetail').dueId);
  const { data } = query;
  return (
    <Page
      title={data?.periodLabel ?? t('fees.due.title')}
      subtitle={data?.studentName}
      actions={[
        data !== undefined && {
          icon: 'person-outline',
          label: t('fees.due.openStudent', { name: data.studentName }),
          onPress: () => go.to('StudentDetail', { studentId: data.studentId }),
        },
      ]}
      query={query}
      shape="card"
    >
      {(due) =>
        due.withdrawnOn ? (
          <Notice message={t('fees.due.withdrawn', { date: formatDay(due.withdrawnOn) })} />
        ) : (
          <>
            <Standing due={due} />
            <SectionHeading title={t('fees.due.sum')} icon="calculator-outline" />
            <DueSum due={due} />
            <History due={due} />
            {can('owner') ? <DueChanges due={due} /> : null}
          </>
        )
      }
    </Page>
  );
}
