import { dayNumber, makeDay, monthNumber, type Day } from '@fees/core/calendar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';
import { colors, fonts, radius, sizes, textStyles } from '../../theme';
import { IconTile } from './Icon';

export interface DayCalendarProps {
  value: Day | null | undefined;
  today: Day;
  min?: Day;
  max?: Day;
  onChange: (day: Day) => void;
}

// The picker works in the device's zone, so days go in and out by their local parts.
const localDate = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), monthNumber(day) - 1, dayNumber(day));
const dayOf = (date: Date): Day => makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

export function DayCalendar({ value, today, min, max, onChange }: DayCalendarProps): ReactElement {
  return (
    <DateTimePicker
      mode="single"
      date={localDate(value || today)}
      minDate={min && localDate(min)}
      maxDate={max && localDate(max)}
      onChange={({ date }) => onChange(dayOf(new Date(date as Date)))}
      style={SEVEN_TARGETS_WIDE}
      styles={styles}
      components={{
        IconPrev: <IconTile icon="chevron-back" size={44} />,
        IconNext: <IconTile icon="chevron-forward" size={44} />,
      }}
    />
  );
}

// Borrows from the sheet's gutter, so that a day is 44 across on a phone of 320.
const SEVEN_TARGETS_WIDE = { marginHorizontal: -10 };

const selector = {
  minWidth: sizes.target,
  minHeight: sizes.target,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
const label = { ...textStyles.body, color: colors.text };
const title = { ...textStyles.heading, color: colors.text };
const chosen = { backgroundColor: colors.primary, borderRadius: radius.tile };
const chosenLabel = { fontFamily: fonts.bold, color: colors.onSolid };

const styles = StyleSheet.create({
  day_label: label,
  month_label: label,
  year_label: label,
  month_selector: selector,
  year_selector: selector,
  month_selector_label: title,
  year_selector_label: title,
  weekday_label: { ...textStyles.caption, color: colors.muted },
  selected: chosen,
  selected_month: chosen,
  selected_year: chosen,
  selected_label: chosenLabel,
  selected_month_label: chosenLabel,
  selected_year_label: chosenLabel,
  disabled: { opacity: 0.3 },
});
