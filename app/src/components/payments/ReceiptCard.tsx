import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { AppText, Card, Column, Divider, IconTile, KeyValue } from '../ui';
import type { ReceiptDocument } from './receiptDocument';

interface Props {
  document: ReceiptDocument;
  isVoid: boolean;
}

export function ReceiptCard({ document, isVoid }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = isVoid ? 'neutral' : 'success';
  const lines = (pairs: ReceiptDocument['facts']): ReactElement[] =>
    pairs.map(([label, value], index) => <KeyValue key={index} label={label} value={value} />);
  return (
    <Card>
      <Column gap={space.xs} style={styles.top}>
        <IconTile icon={isVoid ? 'close' : 'checkmark'} tone={tone} size={48} />
        <AppText variant="figure" tone={tone} style={isVoid && styles.struck}>
          {document.amount}
        </AppText>
        <AppText variant="hint" align="center">
          {document.institute}
        </AppText>
      </Column>
      <Divider />
      {lines(document.facts)}
      {isVoid ? null : (
        <>
          <Divider />
          <AppText variant="overline">{t('payments.receipt.paidFor')}</AppText>
          {lines(document.paidFor)}
          <Divider />
          {lines([document.balance])}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
