import type { ReactNode } from 'react';
import type { HeaderProps } from '../ui/pages/PageHeader';

/** The header and switch that the four lists of the Reminders tab share. */
export interface ListFrame extends Omit<HeaderProps, 'hero'> {
  listHeader: ReactNode;
}
