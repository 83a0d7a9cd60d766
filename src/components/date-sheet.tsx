import { useTranslation } from 'react-i18next';

import { addDays, getToday } from '@/lib/dates';
import { usePlatform } from '@/platform/services';

import { Button, Row, Sheet } from './ui';

interface DateSheetProps {
  title: string;
  /** YYYY-MM-DD, or '' for none. */
  value: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

export function DateSheet({ title, value, onChange, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const today = getToday();
  const pickDate = (date: string) => {
    onClose();
    onChange(date);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Row align="stretch">
        <Button flex={1} variant="tonal" label={t('common.today')} onPress={() => pickDate(today)} />
        <Button flex={1} variant="tonal" label={t('common.tomorrow')} onPress={() => pickDate(addDays(today, 1))} />
        <Button flex={1} variant="tonal" label={t('common.inAWeek')} onPress={() => pickDate(addDays(today, 7))} />
      </Row>
      <DatePicker value={value || today} onChange={pickDate} />
    </Sheet>
  );
}
