import { Counter, CounterRow } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { formatNumber } from '@/lib/format';

interface CounterFilterProps<Value extends string> {
  options: readonly { value: Value; label: string; count: number; tone: Tone }[];
  value: string | undefined;
  /** Called with undefined when the selected counter is tapped again. */
  onChange: (value: Value | undefined) => void;
}

/** A summary card's counters, each of which filters the list below. */
export function CounterFilter<Value extends string>({ options, value, onChange }: CounterFilterProps<Value>) {
  return (
    <CounterRow>
      {options.map((option) => (
        <Counter
          key={option.value}
          tone={option.count === 0 ? 'slate' : option.tone}
          label={option.label}
          value={formatNumber(option.count)}
          isSelected={option.value === value}
          onPress={() => onChange(option.value === value ? undefined : option.value)}
        />
      ))}
    </CounterRow>
  );
}
