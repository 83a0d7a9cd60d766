import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSheet } from '@/components/date-sheet';
import { Row, SegmentedControl, SelectField } from '@/components/ui';
import { getToday, parseDate, toIsoDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';

export interface Period {
  from?: string;
  to?: string;
}

const PRESETS = ['month', 'quarter', 'year', 'custom'] as const;
type Preset = (typeof PRESETS)[number];

function getPresetPeriod(preset: Preset): Period {
  // The server's default period is the last 12 months.
  if (preset === 'year') return {};
  const from = toIsoDate(startOfMonth(subMonths(parseDate(getToday()), preset === 'month' ? 0 : 2)));
  return { from, to: getToday() };
}

interface PeriodControlProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodControl({ period, onChange }: PeriodControlProps) {
  const { t } = useTranslation();
  const [preset, setPreset] = useState<Preset>('year');
  const { from = getToday(), to = getToday() } = period;
  return (
    <>
      <SegmentedControl
        options={PRESETS.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
        value={preset}
        onChange={(value) => {
          setPreset(value);
          onChange(getPresetPeriod(value));
        }}
      />
      {preset === 'custom' && (
        <Row>
          <DateButton
            label={t('reports.from')}
            date={from}
            onChange={(date) => onChange({ from: date, to: date > to ? date : to })}
          />
          <DateButton
            label={t('reports.to')}
            date={to}
            onChange={(date) => onChange({ from: date < from ? date : from, to: date })}
          />
        </Row>
      )}
    </>
  );
}

/** Chooses the date of a balance. */
export function BalanceDateControl({ period, onChange }: PeriodControlProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <DateButton label={t('reports.valueAt')} date={period.to ?? getToday()} onChange={(to) => onChange({ to })} />
    </Row>
  );
}

function DateButton({ label, date, onChange }: { label: string; date: string; onChange: (date: string) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField flex={1} icon="calendar" label={label} text={formatDate(date)} onPress={() => setIsOpen(true)} />
      {isOpen && <DateSheet title={label} value={date} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
