import type { Institute, InstituteEdit } from '@fees/core/api/institutes';
import type { UseQueryResult } from '@tanstack/react-query';
import { cancelDeletion, getSettings, requestDeletion, saveSettings } from '../services/settings';
import { useInstituteMutation, useInstituteQuery } from './useInstituteData';
import { refreshMe } from './useMe';
import { useCan } from './useMembership';

/** Never loads for staff. */
export const useSettings = (): UseQueryResult<Institute> =>
  useInstituteQuery(['settings'], getSettings, { enabled: useCan()('owner'), persist: true });

export function useSettingsChange(): (edit: InstituteEdit) => Promise<void> {
  const { mutateAsync } = useInstituteMutation(saveSettings);
  return (edit) => mutateAsync(edit).then(refreshMe);
}

export const useDeletionRequest = (): ((name: string) => Promise<Institute>) =>
  useInstituteMutation(requestDeletion).mutateAsync;
export const useDeletionCancel = (): (() => Promise<Institute>) =>
  useInstituteMutation(cancelDeletion).mutateAsync;
