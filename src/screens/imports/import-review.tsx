import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer, ScrollContent } from '@/components/screen';
import { LoadingState, StateView } from '@/components/state-view';
import { Button, ProgressBar, Text } from '@/components/ui';
import { useSite } from '@/hooks/use-session';
import { formatNumber, formatPercent } from '@/lib/format';
import type { LocalFile } from '@/platform/files';
import { usePlatform } from '@/platform/services';
import type { ImportReport, ImportType } from '@/services/generated';
import { type ImportRequest, sendImport, useImportCheck } from '@/services/imports';
import { describeError } from '@/services/problem';
import { showErrorToast, useCommand } from '@/services/use-command';

import { ColumnMapping } from './column-mapping';
import { ImportOptions } from './import-options';
import { ImportProblems } from './import-problems';
import { ImportSummary } from './import-summary';

interface ImportReviewProps {
  type: ImportType;
  file: LocalFile;
  onChooseFile: () => void;
  onImported: (report: ImportReport) => void;
}

/** Shows the dry run of a file, repeats it whenever the user changes a column or an option, and imports it. */
export function ImportReview({ type, file, onChooseFile, onImported }: ImportReviewProps) {
  const { t } = useTranslation();
  const site = useSite();
  const { files } = usePlatform();
  const [request, setRequest] = useState<ImportRequest>({ file, query: { type, site_id: site.id }, mapping: {} });
  const [progress, setProgress] = useState(0);
  const check = useImportCheck(request);
  const importer = useCommand(() => sendImport(files, request, setProgress), {
    onSuccess: onImported,
    onError: (error) => {
      showErrorToast(error);
      void check.refetch();
    },
  });
  const report = check.data;
  const chooseAnotherButton = <Button variant="outlined" label={t('imports.chooseAnother')} onPress={onChooseFile} />;

  if (!report && check.error) {
    return (
      <StateView icon="exclamation-thick" title={file.name} message={describeError(check.error)}>
        {chooseAnotherButton}
        <Button variant="text" label={t('common.retry')} onPress={() => void check.refetch()} />
      </StateView>
    );
  }

  const changeCount = report ? report.created_count + report.updated_count : 0;
  return (
    <>
      <ScrollContent pointerEvents={importer.isPending ? 'none' : 'auto'}>
        {report ? (
          <>
            <ImportSummary fileName={file.name} report={report} />
            <ImportOptions
              report={report}
              query={request.query}
              onChange={(query) => setRequest({ ...request, query })}
            />
            <ImportProblems report={report} />
            <ColumnMapping
              report={report}
              onChange={(field, header) => setRequest({ ...request, mapping: { ...request.mapping, [field]: header } })}
            />
          </>
        ) : (
          <LoadingState />
        )}
      </ScrollContent>
      <Footer>
        {importer.isPending && <UploadProgress fraction={progress} />}
        {check.isFetching || changeCount > 0 ? (
          <Button
            icon="database-import"
            label={
              check.isFetching
                ? t('imports.checking')
                : t('imports.apply', { count: changeCount, total: formatNumber(changeCount) })
            }
            isPending={check.isFetching || importer.isPending}
            onPress={importer.run}
          />
        ) : (
          chooseAnotherButton
        )}
      </Footer>
    </>
  );
}

function UploadProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  return (
    <>
      <Text aria-live="polite" variant="meta" color="textSecondary">
        {fraction < 1 ? t('imports.uploading', { pct: formatPercent(fraction * 100, 0) }) : t('imports.saving')}
      </Text>
      <ProgressBar segments={[{ value: fraction, tone: 'blue' }]} total={1} />
    </>
  );
}
