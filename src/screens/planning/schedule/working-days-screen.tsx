import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import range from 'lodash/range';
import xor from 'lodash/xor';
import { useController, useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField, FormScreen, FormTextField, removeWithUndo, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, FieldMessage, IconButton, Row, Section, SummaryCard, SwitchRow, Text } from '@/components/ui';
import { useSite } from '@/hooks/use-session';
import { addDays, getToday, parseDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import { requiredText } from '@/lib/schemas';
import { useAppNavigation } from '@/navigation/hooks';
import { type SiteCalendar, updateSiteCalendar } from '@/services/generated';
import { useSiteCalendar } from '@/services/planning';

import { DAYS_PER_WEEK, getMonday } from './schedule-days';

const calendarSchema = z.object({
  working_weekdays: z.array(z.number()).min(1, { error: () => t('planning.calendar.noWeekday') }),
  holidays: z.array(z.object({ date: z.iso.date({ error: () => t('fieldErrors.date') }), name: requiredText })),
  version: z.number(),
});

export function WorkingDaysScreen() {
  return (
    <RecordLoader title={t('planning.calendar.title')} query={useSiteCalendar()}>
      {(calendar) => <CalendarEditor calendar={calendar} />}
    </RecordLoader>
  );
}

function CalendarEditor({ calendar }: { calendar: SiteCalendar }) {
  const navigation = useAppNavigation();
  const site = useSite();
  const form = useForm({ resolver: zodResolver(calendarSchema), defaultValues: calendar });
  const { control } = form;
  const weekdays = useController({ control, name: 'working_weekdays' });
  const holidays = useFieldArray({ control, name: 'holidays' });
  const { submit, isPending } = useSubmit(
    form,
    (body) => updateSiteCalendar({ path: { id: site.id }, body }),
    () => navigation.goBack(),
  );
  const removeHoliday = (index: number) =>
    removeWithUndo(holidays, index, form.getValues(`holidays.${index}`), t('planning.calendar.holidayRemoved'));
  const week = range(DAYS_PER_WEEK).map((dayOffset) => addDays(getMonday(getToday()), dayOffset));

  return (
    <FormScreen
      title={t('planning.calendar.title')}
      form={form}
      storedValues={calendar}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <SummaryCard
        icon="calendar-edit"
        overline={t('planning.calendar.overline')}
        title={site.name}
        subtitle={t('planning.calendar.hint')}
      />
      <Section title={t('planning.calendar.weekdays')}>
        <Card style={{ gap: 0 }}>
          {week.map((date) => {
            const weekday = parseDate(date).getDay();
            return (
              <SwitchRow
                key={weekday}
                label={formatDate(date, { weekday: 'long' })}
                value={weekdays.field.value.includes(weekday)}
                onChange={() => weekdays.field.onChange(xor(weekdays.field.value, [weekday]))}
              />
            );
          })}
        </Card>
        {weekdays.fieldState.error?.message && <FieldMessage message={weekdays.fieldState.error.message} />}
      </Section>
      <Section title={t('planning.calendar.holidays')}>
        <Card>
          {holidays.fields.length === 0 && <Text color="textSecondary">{t('planning.calendar.noHolidays')}</Text>}
          {holidays.fields.map(({ id }, index) => (
            <Row key={id} gap="xs" align="flex-start">
              <FormDateField
                flex={1}
                control={control}
                name={`holidays.${index}.date`}
                label={t('planning.calendar.date')}
              />
              <FormTextField flex={1} control={control} name={`holidays.${index}.name`} label={t('common.name')} />
              <IconButton
                icon="delete"
                color="textSecondary"
                label={t('planning.calendar.removeHoliday')}
                onPress={() => removeHoliday(index)}
              />
            </Row>
          ))}
          <Button
            variant="tonal"
            icon="plus"
            label={t('planning.calendar.addHoliday')}
            onPress={() => holidays.append({ date: '', name: '' }, { shouldFocus: false })}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
