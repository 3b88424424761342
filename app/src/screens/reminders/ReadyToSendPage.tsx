import type { Channel } from '@fees/core/api/institutes';
import type { DraftText } from '@fees/core/api/reminders';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftCard, studentNames } from '../../components/reminders/DraftCard';
import { HoldNotices } from '../../components/reminders/HoldNotices';
import {
  AppText,
  BlankSlate,
  Button,
  LoadingBlocks,
  Notice,
  Page,
  ProgressBar,
  Row,
  showToast,
} from '../../components/ui';
import { useRefetchEvery } from '../../hooks/useRefetchEvery';
import { useOpenReady, usePutBack, useReadyTexts } from '../../hooks/useReminders';
import { useGo } from '../../navigation/useGo';
import { ApiError } from '../../services/ApiError';
import { openMessage } from '../../services/handover';

/** What "Send reminder now" queued takes the server a moment to make ready. */
const WHILE_EMPTY_MS = 1500;
const CHANNEL_ICONS = { whatsapp: 'logo-whatsapp', sms: 'chatbubble-outline' } as const;

/** One text at a time: open it in the owner's own app, come back, and the next is waiting. */
export function ReadyToSendPage(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const query = useReadyTexts();
  const openReady = useOpenReady();
  const putBack = usePutBack();
  const [opened, setOpened] = useState<DraftText[]>([]);
  const [later, setLater] = useState<string[]>([]);

  const listed = query.data?.pages.flatMap((page) => page.items) ?? [];
  // The list is read again after each tap, and until then still holds what was just opened.
  const openedIds = new Set(opened.flatMap((text) => text.reminderIds));
  const waiting = listed.filter((text) => !text.reminderIds.some((id) => openedIds.has(id)));
  const ahead = waiting.filter((text) => !later.includes(text.toPhone));
  const [current] = ahead;
  const leftCount = waiting.length - ahead.length;
  const passed = opened.length + leftCount;
  const count = opened.length + (query.data?.pages[0]?.count ?? 0) - listed.length + waiting.length;
  const last = opened.at(-1);

  const { hasNextPage, fetchNextPage, isFetching, isError } = query;
  useEffect(() => {
    if (!current && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [current, hasNextPage, isFetching, isError, fetchNextPage]);
  useRefetchEvery(query.refetch, count === 0 && WHILE_EMPTY_MS);

  async function writeAfresh(text: DraftText, channel: Channel): Promise<DraftText | null> {
    try {
      return await openReady({ reminderIds: text.reminderIds, channel });
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 409)) throw error;
      showToast(t('reminders.ready.gone', { name: studentNames(text) }), 'info');
      void query.refetch();
      return null;
    }
  }

  async function open(text: DraftText, channel: Channel): Promise<void> {
    let fresh = null as DraftText | null;
    const handed = await openMessage(
      channel,
      async () => (fresh = await writeAfresh(text, channel)),
    );
    if (fresh && handed) setOpened([...opened, fresh]);
    else if (fresh) await putBack(fresh.reminderIds);
  }

  async function undo(text: DraftText): Promise<void> {
    await putBack(text.reminderIds);
    setOpened((all) => all.filter((one) => one !== text));
  }

  function buttonsFor(text: DraftText): ReactElement {
    const other = text.channel === 'sms' ? 'whatsapp' : 'sms';
    return (
      <>
        <Button
          icon={CHANNEL_ICONS[text.channel]}
          label={t('reminders.ready.open', { channel: t(`reminders.channels.${text.channel}`) })}
          onPress={() => open(text, text.channel)}
        />
        <Row equal>
          <Button
            small
            variant="outline"
            label={t('reminders.ready.instead', { channel: t(`reminders.channels.${other}`) })}
            onPress={() => open(text, other)}
          />
          <Button
            small
            variant="outline"
            label={t('reminders.ready.later')}
            onPress={() => setLater([...later, text.toPhone])}
          />
        </Row>
      </>
    );
  }

  const ending = [
    opened.length > 0 && t('reminders.ready.done', { count: opened.length }),
    leftCount > 0 && t('reminders.ready.left', { count: leftCount }),
  ].filter(Boolean);
  const progress = current && t('reminders.ready.progress', { number: passed + 1, count });

  return (
    <Page
      title={t('reminders.ready.title')}
      subtitle={progress}
      headerContent={
        progress ? <ProgressBar onDark value={passed / count} label={progress} /> : null
      }
      query={query}
      shape="card"
      footer={current && buttonsFor(current)}
    >
      {() => (
        <>
          <HoldNotices />
          {current ? (
            <>
              <DraftCard large text={current} />
              <AppText variant="hint" align="center">
                {t('reminders.ready.how', { channel: t(`reminders.channels.${current.channel}`) })}
              </AppText>
            </>
          ) : hasNextPage ? (
            <LoadingBlocks shape="card" />
          ) : (
            <BlankSlate
              icon="checkmark-done-outline"
              tone="success"
              title={t(passed > 0 ? 'reminders.ready.doneTitle' : 'reminders.ready.emptyTitle')}
              message={ending.join(' ') || t('reminders.ready.emptyMessage')}
              action={{ label: t('common.done'), onPress: go.back }}
            />
          )}
          {last ? (
            <Notice
              tone="success"
              message={t('reminders.ready.opened', { name: studentNames(last) })}
              action={{ label: t('reminders.ready.putBack'), onPress: () => undo(last) }}
            />
          ) : null}
        </>
      )}
    </Page>
  );
}
