import { StudentDetailPage } from '../../screens/students/StudentDetailPage';
import { StudentFormPage } from '../../screens/students/StudentFormPage';
import { StudentsPage } from '../../screens/students/StudentsPage';
import type { ScreenTable } from '../screenTable';

export type StudentsParams = {
  Students: undefined;
  StudentForm: { studentId?: string; batchId?: string } | undefined;
  StudentDetail: { studentId: string; tab?: 'dues' | 'payments' | 'attendance' | 'activity' };
};

export const studentsScreens: ScreenTable<StudentsParams> = {
  Students: { component: StudentsPage, path: 'students', need: 'member' },
  StudentForm: { component: StudentFormPage, path: 'student-form', need: 'students' },
  StudentDetail: { component: StudentDetailPage, path: 'students/:studentId', need: 'member' },
};
