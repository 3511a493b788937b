export interface DateInputProps {
  label: string;
  /** Wall-clock time with no zone: "2026-10-05", or "2026-10-05T08:14" with `withTime`. */
  value: string;
  onChange(value: string): void;
  withTime?: boolean;
}
