// The browser's own date and time picker.
import { fonts, radius, TOUCH_TARGET } from '@/constants/theme';
import { usePalette, useScheme } from '@/hooks/use-theme';
import type { DateInputProps } from './date-input.types';

export function DateInput({ label, value, onChange, withTime }: DateInputProps) {
  const palette = usePalette();
  return (
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: TOUCH_TARGET,
        padding: '0 14px',
        border: `1px solid ${palette.fieldOutline}`,
        borderRadius: radius.field,
        background: palette.surface,
        color: palette.text,
        colorScheme: useScheme(),
        font: `14px ${fonts.regular}`,
      }}
    />
  );
}
