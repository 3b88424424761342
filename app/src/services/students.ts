import type { Page } from '@fees/core/api/common';
import type { NewStudent, Student, StudentEdit, StudentFilter } from '@fees/core/api/students';
import type { Api } from './http';

export const listStudents = (
  api: Api,
  filter: StudentFilter,
  cursor?: string,
): Promise<Page<Student>> => api.get('/students', { ...filter, cursor });
export const getStudent = (api: Api, id: string): Promise<Student> => api.get(`/students/${id}`);
export const addStudent = (api: Api, body: NewStudent): Promise<Student> =>
  api.post('/students', body);
export const editStudent = (api: Api, id: string, edit: StudentEdit): Promise<Student> =>
  api.patch(`/students/${id}`, edit);
export const setStudentArchived = (api: Api, id: string, archived: boolean): Promise<Student> =>
  api.post(`/students/${id}/${archived ? 'archive' : 'restore'}`, {});
export const deleteStudent = (api: Api, id: string): Promise<void> => api.delete(`/students/${id}`);
