import type { Statement } from '@fees/core/api/totals';
import { formatMonth, type Month } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership, useMoney } from '../../hooks/useMembership';
import { useCsvExport } from '../../hooks/useTotals';
import { printedPage, printedTable, type PrintedLine } from '../../services/printing';
import { share } from '../../platform/share';
import { AppText, Button, Card, Divider, KeyValue, Row } from '../ui';

const MOVEMENTS = [
  ['broughtIn', '+'],
  ['billed', '+'],
  ['lateFees', '+'],
  ['waived', '−'],
  ['collected', '−'],
  ['refunded', '+'],
] as const;

export function StatementCard({
  month,
  statement,
}: {
  month: Month;
  statement: Statement;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { name } = useMembership().institute;
  const exportCsv = useCsvExport();
  const lines: PrintedLine[] = [
    [t('dashboard.statement.owedAtStart'), money(statement.owedAtStart)],
    ...MOVEMENTS.filter(([key]) => key !== 'broughtIn' || statement.broughtIn > 0).map(
      ([key, sign]): PrintedLine => [
        t(`dashboard.statement.${key}`),
        `${sign} ${money(statement[key])}`,
      ],
    ),
  ];
  const end: PrintedLine = [t('dashboard.statement.owedAtEnd'), money(statement.owedAtEnd)];

  function sharePdf(): Promise<void> {
    const title = t('dashboard.statement.titleFor', { month: formatMonth(month) });
    const body = `${printedTable([...lines, end])}<p>${t('dashboard.statement.hint')}</p>`;
    return share.pdf(printedPage(name, title, body));
  }

  return (
    <Card>
      {lines.map(([label, value]) => (
        <KeyValue key={label} label={label} value={value} />
      ))}
      <Divider />
      <KeyValue strong label={end[0]} value={end[1]} />
      <AppText variant="hint">{t('dashboard.statement.hint')}</AppText>
      <Row equal>
        <Button
          small
          variant="soft"
          label={t('dashboard.statement.csv')}
          onPress={() => exportCsv({ report: 'statement', suffix: month, query: { month } })}
        />
        <Button small variant="soft" label={t('dashboard.statement.pdf')} onPress={sharePdf} />
      </Row>
    </Card>
  );
}
