import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/useMembership';
import { useGo } from '../../navigation/useGo';
import { ApiError } from '../../services/ApiError';
import type { ButtonAction } from '../ui';

export const isRefusedAs = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

/** The way past the student limit, if that is what `error` is and this member may take it. */
export function useLimitOffer(error: unknown): ButtonAction | undefined {
  const { t } = useTranslation();
  const go = useGo();
  const can = useCan();
  if (!can('owner') || !isRefusedAs(error, 'student_limit')) return undefined;
  return { label: t('students.form.seePlan'), onPress: () => go.to('Settings') };
}
