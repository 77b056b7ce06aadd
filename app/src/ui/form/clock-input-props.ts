export interface ClockInputProps {
  mode: 'date' | 'time';
  /** Its name for screen readers. */
  label: string;
  /** `2027-03-14` or `09:00`, in no zone. Empty when nothing is chosen, or it is half typed. */
  value: string;
  onChange: (value: string) => void;
  /** The first date that is offered. A browser still lets an earlier one be typed. */
  earliest?: string;
  invalid?: boolean;
  disabled?: boolean;
}
