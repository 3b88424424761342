import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentForm } from '../../components/payments/PaymentForm';
import { Page, QueryFallback } from '../../components/ui';
import { usePayer } from '../../hooks/usePayer';
import { useParams } from '../../navigation/useGo';

export function RecordPaymentPage(): ReactElement {
  const { t } = useTranslation();
  const { studentId, dueId } = useParams('RecordPayment');
  const { payer, query } = usePayer(studentId);
  if (payer) return <PaymentForm key={studentId} payer={payer} dueId={dueId} />;
  return (
    <Page title={t('payments.record')}>
      <QueryFallback query={query} shape="card" />
    </Page>
  );
}
