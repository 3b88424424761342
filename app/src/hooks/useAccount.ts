import type { Feedback, NewFeedback, PasswordChange, ProfileEdit } from '@fees/core/api/account';
import type { Page } from '@fees/core/api/common';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm } from '../components/ui/overlayState';
import {
  deleteAccount,
  listFeedback,
  savePassword,
  saveProfile,
  sendFeedback,
} from '../services/account';
import { signOut } from '../services/session';
import { showToast } from '../services/toast';
import { useInstituteMutation } from './useInstituteData';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { refreshMe } from './useMe';
import { discardEntry, useOutbox } from './useOutbox';

export const useProfileChange = (): ((body: ProfileEdit) => Promise<void>) =>
  useMutation({ mutationFn: saveProfile, onSuccess: refreshMe }).mutateAsync;

export const usePasswordChange = (): ((body: PasswordChange) => Promise<void>) =>
  useMutation({ mutationFn: savePassword, onSuccess: refreshMe }).mutateAsync;

/** Asks first, and says so if something has not synced. */
export function useAccountDeletion(): () => Promise<void> {
  const { t } = useTranslation();
  const unsynced = useOutbox();
  return async () => {
    const count = unsynced.length;
    const loss = count > 0 ? ` ${t('account.profile.deleteUnsynced', { count })}` : '';
    const agreed = await confirm({
      title: t('account.profile.deleteQuestion'),
      message: t('account.profile.deleteMessage') + loss,
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deleteAccount();
    await Promise.all(unsynced.map(discardEntry));
    await signOut();
    showToast(t('account.profile.deleted'));
  };
}

export const useFeedback = (): PagedQuery<Page<Feedback>> =>
  usePagedQuery(['feedback'], (_api, cursor) => listFeedback(cursor), { persist: true });

export const useFeedbackSending = (): ((body: NewFeedback) => Promise<Feedback>) =>
  useInstituteMutation((_api, body: NewFeedback) => sendFeedback(body)).mutateAsync;
