import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FileSourceSheet } from '@/components/files/file-source-sheet';
import { FormError, FormTextField, showRequestError } from '@/components/form';
import { Button, Column, ListRow, Notice, ProgressBar, RowGroup, Sheet, Text } from '@/components/ui';
import { type UploadFields, useDocumentUpload } from '@/hooks/use-document-upload';
import { formatPercent } from '@/lib/format';
import { requiredText } from '@/lib/schemas';
import type { LocalFile } from '@/platform/files';
import type { Document } from '@/services/generated';
import { selectIsOnline, useConnectionStore } from '@/stores/connection';
import { showToast } from '@/stores/overlays';

import { formatFileSize } from './file-size';

const uploadSchema = z.object({ title: requiredText });

/** Where a file goes: on a record, or after the current revision of a document. */
type UploadTarget = UploadFields & { currentRevision?: number };

/** Asks for a file and its title, and uploads it. Render `sheets` in the screen. */
export function useUploadFlow(onUploaded?: (document: Document) => void) {
  const { t } = useTranslation();
  const [sourceTarget, setSourceTarget] = useState<UploadTarget>();
  const [upload, setUpload] = useState<{ target: UploadTarget; file: LocalFile }>();

  const start = (target: UploadTarget) => {
    if (selectIsOnline(useConnectionStore.getState())) setSourceTarget(target);
    else showToast({ message: t('errors.offline'), isError: true });
  };
  const finish = (document: Document) => {
    setUpload(undefined);
    showToast({ message: t('documents.uploaded', { revision: document.revision }) });
    onUploaded?.(document);
  };
  const getTitle = (target: UploadTarget) => t(target.document_id ? 'documents.newRevision' : 'documents.add');

  const sheets = (
    <>
      {sourceTarget && (
        <FileSourceSheet
          title={getTitle(sourceTarget)}
          onPick={(file) => setUpload({ target: sourceTarget, file })}
          onClose={() => setSourceTarget(undefined)}
        />
      )}
      {upload && (
        <UploadSheet
          {...upload}
          title={getTitle(upload.target)}
          onUploaded={finish}
          onClose={() => setUpload(undefined)}
        />
      )}
    </>
  );
  return { start, sheets };
}

interface UploadSheetProps {
  title: string;
  target: UploadTarget;
  file: LocalFile;
  onUploaded: (document: Document) => void;
  onClose: () => void;
}

function UploadSheet({ title, target: { currentRevision, ...fields }, file, onUploaded, onClose }: UploadSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(uploadSchema),
    defaultValues: { title: fields.title ?? file.name.replace(/\.\w+$/, '') },
  });
  const { run, isPending, progress } = useDocumentUpload({
    onSuccess: onUploaded,
    onError: (error) => showRequestError(form, error),
  });
  const submit = () => void form.handleSubmit((values) => run({ ...fields, ...values, file }))();

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon={file.mimeType.startsWith('image/') ? 'image' : 'file-document'}
          tone="blue"
          title={file.name}
          subtitle={file.sizeBytes !== undefined && formatFileSize(file.sizeBytes)}
        />
      </RowGroup>
      <FormTextField control={form.control} name="title" label={t('documents.titleField')} />
      {currentRevision !== undefined && (
        <Notice
          tone="blue"
          message={t('documents.revisionNotice', { current: currentRevision, next: currentRevision + 1 })}
        />
      )}
      {isPending && (
        <Column gap="xs" role="status">
          <Text variant="meta" color="textSecondary" isNumeric>
            {t('documents.uploading', { percent: formatPercent(progress * 100, 0) })}
          </Text>
          <ProgressBar total={1} segments={[{ value: progress, tone: 'blue' }]} />
        </Column>
      )}
      <FormError form={form} />
      <Button icon="upload" label={t('documents.upload')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
