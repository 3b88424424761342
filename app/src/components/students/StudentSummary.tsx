import { formatPhone } from '@fees/core/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBatches } from '../../hooks/useBatches';
import { useCan } from '../../hooks/useMembership';
import type { ListedStudent } from '../../hooks/useStudents';
import { useGo } from '../../navigation/useGo';
import { AppText, Badge, Card, Column, InitialsDisc, Notice, Row } from '../ui';

/** The page's title may cut a longer name short, so the card then spells it out. */
const LONGEST_TITLE = 20;

/** Who pays for the student, how to reach them, and what keeps reminders from going. */
export function StudentSummary({ student }: { student: ListedStudent }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  const { id: studentId, name, payerName, payerPhone, payerEmail, notes, batchIds } = student;
  const batches = (useBatches().data ?? []).filter(({ id }) => batchIds.includes(id));
  const showsName = !payerName || name.length > LONGEST_TITLE;
  const fix = {
    label: t(payerPhone ? 'students.detail.fixPhone' : 'students.detail.addPhone'),
    onPress: () => go.to('StudentForm', { studentId }),
  };
  return (
    <>
      <Card>
        <Row>
          <InitialsDisc name={name} />
          <Column gap={2} grow>
            {showsName ? <AppText variant="strong">{name}</AppText> : null}
            {payerName ? (
              <AppText variant={showsName ? 'body' : 'strong'}>
                {t('students.detail.payer', { name: payerName })}
              </AppText>
            ) : null}
            <AppText variant="hint" selectable>
              {formatPhone(payerPhone) || t('students.noPhone')}
            </AppText>
            {payerEmail ? (
              <AppText variant="hint" selectable>
                {payerEmail}
              </AppText>
            ) : null}
          </Column>
        </Row>
        {batches.length > 0 ? (
          <Row wrap gap={6}>
            {batches.map((batch) => (
              <Badge key={batch.id} label={batch.name} tone="violet" />
            ))}
          </Row>
        ) : null}
        {notes ? <AppText>{notes}</AppText> : null}
      </Card>
      {student.phoneValid === false && student.status === 'active' ? (
        <Notice
          tone="warning"
          message={t('students.detail.phoneFlag')}
          action={can('students') ? fix : undefined}
        />
      ) : null}
    </>
  );
}
