import { newFeedback, type Feedback } from '@fees/core/api/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  FormSheet,
  ListPage,
  Notice,
  Row,
  showToast,
  TextField,
} from '../../components/ui';
import { useFeedback, useFeedbackSending } from '../../hooks/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useInstantFormat } from '../../hooks/useToday';

function FeedbackSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const send = useFeedbackSending();
  const form = useSchemaForm({
    schema: newFeedback,
    defaultValues: { text: '' },
    onSubmit: async ({ text }, id) => {
      await send({ text, id });
      onClose();
      showToast(t('account.help.sent'));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('account.help.write')}
      submitLabel={t('account.help.send')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        label={t('account.help.message')}
        hint={t('account.help.messageHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

function SentFeedback({ text, status, answer, createdAt }: Feedback): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();
  return (
    <Card>
      <Row spread>
        <AppText variant="hint">{formatInstant(createdAt)}</AppText>
        <Badge
          label={t(`account.help.status.${status}`)}
          tone={status === 'open' ? 'warning' : 'success'}
        />
      </Row>
      <AppText>{text}</AppText>
      {answer ? (
        <Notice icon="chatbubble-outline" title={t('account.help.answer')} message={answer} />
      ) : null}
    </Card>
  );
}

export function HelpPage(): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const [writing, setWriting] = useState(false);
  const write = {
    icon: 'create-outline',
    label: t('account.help.write'),
    onPress: () => setWriting(true),
  } as const;
  return (
    <>
      <ListPage
        title={t('more.Help.title')}
        subtitle={t('more.Help.hint')}
        actions={[write]}
        query={feedback}
        renderItem={(item) => <SentFeedback {...item} />}
        empty={{
          icon: 'help-buoy-outline',
          title: t('account.help.emptyTitle'),
          message: t('account.help.empty'),
          action: write,
        }}
      />
      {writing ? <FeedbackSheet onClose={() => setWriting(false)} /> : null}
    </>
  );
}
