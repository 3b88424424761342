import { StudentImportPage } from '../../screens/imports/StudentImportPage';
import type { ScreenTable } from '../screenTable';

export type ImportsParams = {
  StudentImport: undefined;
};

export const importsScreens: ScreenTable<ImportsParams> = {
  StudentImport: { component: StudentImportPage, path: 'import', need: 'owner' },
};
