import type { Receipt } from '@fees/core/api/payments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionSheet } from '../../components/payments/CorrectionSheet';
import { ReceiptCard } from '../../components/payments/ReceiptCard';
import {
  receiptDocument,
  receiptHtml,
  receiptText,
} from '../../components/payments/receiptDocument';
import { Button, confirm, Notice, Page, Row, showToast } from '../../components/ui';
import { useMembership, useMoney } from '../../hooks/useMembership';
import { usePaymentDeletion, useReceipt } from '../../hooks/usePayments';
import { useInstantFormat } from '../../hooks/useToday';
import { useGo, useParams } from '../../navigation/useGo';
import { share } from '../../platform/share';

function ReceiptSharing({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const document = receiptDocument(receipt, useMembership().institute);

  async function shareText(): Promise<void> {
    if ((await share.text(receiptText(document))) === 'copied') showToast(t('common.copied'));
  }

  return (
    <Row equal>
      <Button
        variant="soft"
        label={t('payments.receipt.print')}
        onPress={() => share.pdf(receiptHtml(document))}
      />
      <Button icon="share-social-outline" label={t('common.share')} onPress={shareText} />
    </Row>
  );
}

export function ReceiptPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const money = useMoney();
  const formatInstant = useInstantFormat();
  const { institute } = useMembership();
  const query = useReceipt(useParams('Receipt').paymentId);
  const deletePayment = usePaymentDeletion();
  const [correcting, setCorrecting] = useState(false);
  const receipt = query.data;
  const live = receipt?.voidedAt === null ? receipt : undefined;

  async function remove({ id, amount, studentName }: Receipt): Promise<void> {
    const agreed = await confirm({
      title: t('payments.receipt.deleteTitle'),
      message: t('payments.receipt.deleteMessage', { amount: money(amount), name: studentName }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deletePayment(id);
    showToast(t('payments.receipt.deletedToast'));
  }

  return (
    <Page
      query={query}
      shape="card"
      title={
        receipt
          ? t('payments.receiptNumber', { number: receipt.receiptNumber })
          : t('payments.receipt.title')
      }
      subtitle={receipt?.studentName}
      menu={[
        receipt && {
          icon: 'person-outline',
          label: t('payments.receipt.openStudent'),
          onPress: () => go.to('StudentDetail', { studentId: receipt.studentId, tab: 'payments' }),
        },
        live && {
          icon: 'create-outline',
          label: t('payments.correct.title'),
          onPress: () => setCorrecting(true),
        },
        live && {
          icon: 'trash-outline',
          tone: 'danger',
          label: t('payments.receipt.delete'),
          onPress: () => remove(live),
        },
      ]}
      footer={live ? <ReceiptSharing receipt={live} /> : null}
    >
      {(shown) => (
        <>
          {shown.voidedAt === null ? null : (
            <Notice
              tone="danger"
              message={t('payments.receipt.voidNotice', { when: formatInstant(shown.voidedAt) })}
            />
          )}
          <ReceiptCard document={receiptDocument(shown, institute)} isVoid={!live} />
          {correcting ? (
            <CorrectionSheet receipt={shown} onClose={() => setCorrecting(false)} />
          ) : null}
        </>
      )}
    </Page>
  );
}
