/**
 * The system date picker, mounted while a date is being chosen: an inline
 * calendar on iOS, a dialog on Android. Dates are `YYYY-MM-DD`.
 */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(date: string): void;
  /** The dialog was confirmed or cancelled. An inline calendar never closes. */
  onClose(): void;
}
