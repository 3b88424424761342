import { AttendancePage } from '../../screens/batches/AttendancePage';
import { BatchDetailPage } from '../../screens/batches/BatchDetailPage';
import { BatchFormPage } from '../../screens/batches/BatchFormPage';
import { BatchesPage } from '../../screens/batches/BatchesPage';
import { SubjectsPage } from '../../screens/batches/SubjectsPage';
import type { ScreenTable } from '../screenTable';

export type BatchesParams = {
  Batches: undefined;
  BatchForm: { batchId?: string } | undefined;
  BatchDetail: { batchId: string };
  Subjects: undefined;
  Attendance: { batchId: string };
};

export const batchesScreens: ScreenTable<BatchesParams> = {
  Batches: { component: BatchesPage, path: 'batches', need: 'member' },
  BatchForm: { component: BatchFormPage, path: 'batch-form', need: 'owner' },
  BatchDetail: { component: BatchDetailPage, path: 'batches/:batchId', need: 'member' },
  Subjects: { component: SubjectsPage, path: 'subjects', need: 'owner' },
  Attendance: {
    component: AttendancePage,
    path: 'batches/:batchId/attendance',
    need: 'attendance',
  },
};
