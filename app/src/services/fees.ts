import type { Concession, DueLowering, DueStory, DueWaiver } from '@fees/core/api/dues';
import type {
  BatchCharged,
  FeeEdit,
  NewCharge,
  NewFee,
  NewOpeningBalance,
  StudentFees,
} from '@fees/core/api/fees';
import type { Month } from '@fees/core/calendar';
import type { Pause } from '@fees/core/ledger/types';
import type { Api } from './http';

export type Addition =
  | { to: 'fees'; body: NewFee }
  | { to: 'charges'; body: NewCharge }
  | { to: 'opening-balance'; body: NewOpeningBalance };

export type FeeStep =
  | { step: 'pause'; body: Pause }
  | { step: 'resume'; body: { fromMonth: Month } }
  | { step: 'end'; body: { endMonth: Month | null } }
  | { step: 'correct'; body: NewFee };

export type DueStep =
  | { step: 'waive'; body: DueWaiver }
  | { step: 'lower'; body: DueLowering }
  | { step: 'undo'; body: { what: Concession } };

export const getStudentFees = (api: Api, studentId: string): Promise<StudentFees> =>
  api.get(`/students/${studentId}/fees`, { limit: 200 });

export const addToStudent = (api: Api, studentId: string, { to, body }: Addition): Promise<void> =>
  api.post(`/students/${studentId}/${to}`, body);

export const chargeBatch = (api: Api, batchId: string, body: NewCharge): Promise<BatchCharged> =>
  api.post(`/batches/${batchId}/charges`, body);

export const editFee = (api: Api, feeId: string, body: FeeEdit): Promise<void> =>
  api.patch(`/fees/${feeId}`, body);

export const takeFeeStep = (api: Api, feeId: string, { step, body }: FeeStep): Promise<void> =>
  api.post(`/fees/${feeId}/${step}`, body);

export const removeFee = (api: Api, feeId: string): Promise<void> => api.delete(`/fees/${feeId}`);

export const getDue = (api: Api, dueId: string): Promise<DueStory> => api.get(`/dues/${dueId}`);

export const takeDueStep = (api: Api, dueId: string, { step, body }: DueStep): Promise<void> =>
  api.post(`/dues/${dueId}/${step}`, body);

export const removeCharge = (api: Api, dueId: string, wholeBatch: boolean): Promise<void> =>
  api.delete(`/charges/${dueId}${wholeBatch ? '/batch' : ''}`);
