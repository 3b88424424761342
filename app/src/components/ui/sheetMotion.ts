import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const RISE_FROM = 120;
export const RISE_MS = 160;

export interface SheetPanelProps {
  /** The handle and title, by which a phone's sheet is pulled down. */
  grip: ReactNode;
  onPulledDown: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
