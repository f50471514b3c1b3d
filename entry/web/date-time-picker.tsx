import type { DateTimePickerProps } from '@vanity/app/device';
import { MINUTE_MS, toTimestamp, type Timestamp } from '@vanity/core/rules/time';

const INPUT_STYLE = {
  minHeight: 48,
  padding: '0 14px',
  border: '1px solid GrayText',
  borderRadius: 12,
  background: 'none',
  colorScheme: 'light dark',
  font: '16px system-ui, sans-serif',
};

function toLocalInputValue(time: Timestamp): string {
  const date = new Date(time);
  return toTimestamp(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).slice(0, 16);
}

export function DateTimePicker({ label, value, minimum, maximum, onChange }: DateTimePickerProps) {
  return (
    <input
      type="datetime-local"
      dir="ltr"
      aria-label={label}
      defaultValue={toLocalInputValue(value)}
      min={toLocalInputValue(minimum)}
      max={toLocalInputValue(maximum)}
      onChange={({ target }) => target.value && onChange(toTimestamp(Date.parse(target.value)))}
      style={INPUT_STYLE}
    />
  );
}
