import type { Register, StudentAttendance } from '@fees/core/api/attendance';
import type { Batch, BatchEdit, NewBatch, Subject } from '@fees/core/api/batches';
import type { Day, Month } from '@fees/core/calendar';
import type { Api } from './http';

export const createBatch = (api: Api, body: NewBatch): Promise<Batch> => api.post('/batches', body);
export const editBatch = (api: Api, id: string, edit: BatchEdit): Promise<Batch> =>
  api.patch(`/batches/${id}`, edit);
export const deleteBatch = (api: Api, id: string): Promise<void> => api.delete(`/batches/${id}`);
export const joinBatch = (api: Api, id: string, studentIds: string[]): Promise<void> =>
  api.post(`/batches/${id}/students`, { studentIds });
export const leaveBatch = (api: Api, id: string, studentId: string): Promise<void> =>
  api.delete(`/batches/${id}/students/${studentId}`);

export const addSubject = (api: Api, body: Subject): Promise<Subject> =>
  api.post('/subjects', body);
export const renameSubject = (api: Api, { id, name }: Subject): Promise<Subject> =>
  api.patch(`/subjects/${id}`, { name });
export const deleteSubject = (api: Api, id: string): Promise<void> => api.delete(`/subjects/${id}`);

export const registerPath = (batchId: string): string => `/batches/${batchId}/attendance`;
export const getRegister = (api: Api, batchId: string, date: Day): Promise<Register> =>
  api.get(registerPath(batchId), { date });
export const getAttendance = (
  api: Api,
  studentId: string,
  month: Month,
): Promise<StudentAttendance> => api.get(`/students/${studentId}/attendance`, { month });
