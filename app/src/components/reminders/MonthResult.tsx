import type { MonthResult as Result } from '@fees/core/api/reminders';
import { monthName } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../hooks/useMembership';
import { colors, radius, space } from '../../theme';
import { AppText, IconTile, Column, Row } from '../ui';

/** What this month's reminders achieved, drawn on the header. */
export function MonthResult({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const month = monthName(result.month);
  return (
    <Row style={styles.panel}>
      <IconTile icon="trending-up" tone="glass" size={36} />
      <Column gap={0} grow>
        <AppText variant="strong" tone="onSolid">
          {t(result.textsOpened > 0 ? 'reminders.result.opened' : 'reminders.result.sent', {
            count: result.textsSent + result.textsOpened,
            month,
          })}
        </AppText>
        <AppText variant="hint" tone="onPrimaryMuted">
          {t('reminders.result.paid', { count: result.duesPaid, amount: money(result.amountPaid) })}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.glass },
});
