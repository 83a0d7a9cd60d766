import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, FormTextField, useSubmit } from '@/components/form';
import { StaleDataNotice } from '@/components/freshness-notices';
import { Button, Column, RowGroup, Section, Sheet, Text } from '@/components/ui';
import { formatDateTime, joinParts } from '@/lib/format';
import { requiredText } from '@/lib/schemas';
import { createPartnerNote, type Partner } from '@/services/generated';
import { usePartnerNotes } from '@/services/partners';

const noteSchema = z.object({ text: requiredText });

export function PartnerNotes({ partner }: { partner: Partner }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const query = usePartnerNotes(partner.id);
  const notes = query.data?.pages.flatMap((page) => page.data) ?? [];
  const canAdd = partner.allowed_actions.includes('add_note');
  // The form outlives the sheet, so closing the sheet by accident loses no text.
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { text: '' } });
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => createPartnerNote({ path: { id: partner.id }, body, ...options }),
    () => {
      form.reset({ text: '' });
      setIsAdding(false);
    },
  );
  if (notes.length === 0 && !canAdd) return null;

  return (
    <Section title={t('partners.notes')}>
      <StaleDataNotice error={query.error} />
      <RowGroup>
        {notes.map((note) => (
          <Column key={note.id} gap="xs" padding="lg">
            <Text selectable>{note.text}</Text>
            <Text variant="meta" color="textSecondary">
              {joinParts(note.user_name, formatDateTime(note.created_at))}
            </Text>
          </Column>
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('partners.olderNotes')}
            isPending={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </RowGroup>
      {canAdd && (
        <Button variant="tonal" icon="note-plus" label={t('partners.addNote')} onPress={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <Sheet title={t('partners.addNote')} onClose={() => setIsAdding(false)}>
          <FormTextField multiline control={form.control} name="text" label={t('partners.note')} />
          <FormError form={form} />
          <Button icon="check" label={t('partners.saveNote')} isPending={isPending} onPress={submit} />
        </Sheet>
      )}
    </Section>
  );
}
