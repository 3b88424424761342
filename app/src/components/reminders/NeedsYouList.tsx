import type { NeedsYouItem } from '@fees/core/api/reminders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCan, useMoney } from '../../hooks/useMembership';
import { useDraftFor, useNeedsYou, useRetry } from '../../hooks/useReminders';
import { useGo } from '../../navigation/useGo';
import { otherApps } from '../../platform/otherApps';
import { openMessage } from '../../services/handover';
import { space } from '../../theme';
import { AppText, Button, ListPage, Row, RowCard, showToast, type ButtonAction } from '../ui';
import type { ListFrame } from './listFrame';
import { PromiseSheet } from './PromiseSheet';

interface CardProps {
  item: NeedsYouItem;
  onPromise: () => void;
}

function NeedsYouCard({ item, onPromise }: CardProps): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const money = useMoney();
  const retry = useRetry();
  const draftFor = useDraftFor();
  const {
    studentId,
    studentName,
    reasons: [cause = 'unpaid'],
    failedReminderIds: [failedId],
  } = item;

  const button = (action: ButtonAction, variant: 'soft' | 'outline' = 'outline'): ReactElement => (
    <Button
      {...action}
      small
      variant={variant}
      style={styles.button}
      spokenLabel={t('reminders.needs.actionFor', { action: action.label, name: studentName })}
    />
  );

  return (
    <RowCard
      initials={studentName}
      title={studentName}
      subtitle={item.payerName}
      amount={money(item.balance)}
      badge={{
        label: t(`reminders.needs.badges.${cause}`),
        tone: cause === 'failed' || cause === 'invalid_phone' ? 'danger' : 'warning',
      }}
      onPress={() => go.to('StudentDetail', { studentId })}
    >
      <AppText variant="hint" tone="text">
        {[...item.reasons.map((reason) => t(`reminders.needs.causes.${reason}`)), item.error]
          .filter(Boolean)
          .join(' ')}
      </AppText>
      {failedId
        ? button({
            icon: 'refresh',
            label: t('reminders.log.retry'),
            onPress: () => retry(failedId).then(() => showToast(t('reminders.log.retried'))),
          })
        : null}
      {item.phoneValid ? (
        <Row equal gap={space.sm}>
          {button({
            icon: 'call-outline',
            label: t('reminders.needs.call'),
            onPress: () => otherApps.call(item.payerPhone),
          })}
          {button({
            icon: 'logo-whatsapp',
            label: t('reminders.channels.whatsapp'),
            onPress: () =>
              openMessage('whatsapp', async () =>
                item.balance > 0 ? draftFor(studentId) : { toPhone: item.payerPhone, body: '' },
              ),
          })}
        </Row>
      ) : (
        can('students') &&
        button({
          icon: 'create-outline',
          label: t('reminders.needs.fixPhone'),
          onPress: () => go.to('StudentForm', { studentId }),
        })
      )}
      <Row equal gap={space.sm}>
        {button({
          icon: 'calendar-outline',
          label: t('reminders.needs.promise'),
          onPress: onPromise,
        })}
        {button(
          {
            label: t('reminders.needs.record'),
            onPress: () => go.to('RecordPayment', { studentId }),
          },
          'soft',
        )}
      </Row>
    </RowCard>
  );
}

export function NeedsYouList({ frame }: { frame: ListFrame }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const query = useNeedsYou();
  const [promising, setPromising] = useState<NeedsYouItem>();
  return (
    <>
      <ListPage
        {...frame}
        query={query}
        renderItem={(item) => <NeedsYouCard item={item} onPromise={() => setPromising(item)} />}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('reminders.needs.emptyTitle'),
          message: t('reminders.needs.emptyMessage'),
          action: {
            label: t('reminders.needs.seeUpcoming'),
            onPress: () => go.setParams({ view: 'upcoming' }),
          },
        }}
      />
      {promising ? (
        <PromiseSheet
          studentId={promising.studentId}
          promisedOn={promising.promisedOn}
          onClose={() => setPromising(undefined)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: space.xs } });
