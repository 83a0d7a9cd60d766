import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { OfflineBanner } from '@/components/freshness-notices';
import { Footer, Screen, ScrollContent } from '@/components/screen';
import { StateView } from '@/components/state-view';
import { Button, type IconName, ListRow, Notice, RowGroup, SummaryCard } from '@/components/ui';
import { useFileActions } from '@/hooks/use-file-actions';
import { useCan, useSite } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { LocalFile } from '@/platform/files';
import { usePlatform } from '@/platform/services';
import type { Download } from '@/services/file-transfer';
import { getExport, getImportTemplate, type ImportReport, type ImportType } from '@/services/generated';
import { showErrorToast } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { ImportReview } from './import-review';
import { IMPORT_TYPES } from './import-types';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

export function ImportTypeScreen({ type }: { type: ImportType }) {
  const { t } = useTranslation();
  const { filePicker } = usePlatform();
  const [file, setFile] = useState<LocalFile>();
  const [result, setResult] = useState<ImportReport>();

  // Phones report CSV under many MIME types, so the picker offers every file and the server checks the content.
  const pickFile = async () => {
    const picked = await filePicker.pickFile();
    if (!picked) return;
    if ((picked.sizeBytes ?? 0) > MAX_FILE_BYTES) return showToast({ message: t('imports.tooLarge'), isError: true });
    setFile(picked);
  };
  const chooseFile = () => void pickFile().catch(showErrorToast);

  return (
    <Screen title={t(`imports.types.${type}`)}>
      {result && <ImportResult type={type} report={result} />}
      {!result && file && (
        <ImportReview key={file.uri} type={type} file={file} onChooseFile={chooseFile} onImported={setResult} />
      )}
      {!file && <ImportStart type={type} onChooseFile={chooseFile} />}
    </Screen>
  );
}

function ImportStart({ type, onChooseFile }: { type: ImportType; onChooseFile: () => void }) {
  const { t } = useTranslation();
  const site = useSite();
  const can = useCan();
  const { icon, read, write } = IMPORT_TYPES[type];
  return (
    <>
      <ScrollContent>
        <OfflineBanner updatedAt={0} />
        <SummaryCard
          icon={icon}
          overline={t('imports.import')}
          title={t('imports.startHeading')}
          subtitle={t(`imports.rules.${type}`)}
        >
          <Notice
            tone={can(write) ? 'blue' : 'slate'}
            icon="shield-check"
            message={t(can(write) ? 'imports.checkedFirst' : 'imports.readOnly')}
          />
        </SummaryCard>
        <RowGroup>
          {can(write) && (
            <DownloadRow
              icon="file-table-outline"
              title={t('imports.template')}
              subtitle={t('imports.templateHint')}
              fileName={`${type}_template.csv`}
              download={(options) => getImportTemplate({ query: { type }, ...options })}
            />
          )}
          {can(read) && (
            <DownloadRow
              icon="file-export"
              title={t('imports.export')}
              subtitle={t('imports.exportHint')}
              fileName={`${type}.csv`}
              download={(options) => getExport({ query: { type, site_id: site.id }, ...options })}
            />
          )}
        </RowGroup>
      </ScrollContent>
      {can(write) && (
        <Footer>
          <Button icon="file-upload" label={t('imports.chooseFile')} onPress={onChooseFile} />
        </Footer>
      )}
    </>
  );
}

interface DownloadRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  fileName: string;
  download: Download;
}

function DownloadRow({ fileName, download, ...row }: DownloadRowProps) {
  const { colors } = useTheme();
  const { share, isSharing } = useFileActions({ name: fileName, mimeType: 'text/csv', download });
  return (
    <ListRow
      {...row}
      tone="blue"
      trailing={isSharing && <ActivityIndicator color={colors.primary} />}
      onPress={isSharing ? undefined : share}
    />
  );
}

function ImportResult({ type, report }: { type: ImportType; report: ImportReport }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { read, route } = IMPORT_TYPES[type];
  const canRead = useCan()(read);
  const message = t('imports.doneMessage', {
    created: formatNumber(report.created_count),
    updated: formatNumber(report.updated_count),
    unchanged: formatNumber(report.unchanged_count),
  });
  return (
    <StateView icon="check" title={t('imports.doneTitle')} message={message}>
      <Button label={t('imports.done')} onPress={() => navigation.goBack()} />
      {canRead && <Button variant="text" label={t('imports.showRecords')} onPress={() => navigation.navigate(route)} />}
    </StateView>
  );
}
