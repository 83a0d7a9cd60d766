import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentThumbnail } from '@/components/files/document-thumbnail';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import {
  Button,
  IconButton,
  ListRow,
  Notice,
  Pill,
  Row,
  RowGroup,
  Section,
  SummaryCard,
  Touchable,
} from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useFileActions } from '@/hooks/use-file-actions';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useOpenDocument } from '@/hooks/use-open-document';
import { formatDateTime, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { describeDocumentFile, isImage, useRevisions } from '@/services/documents';
import type { Document } from '@/services/generated';

import { formatFileSize } from './file-size';
import { useUploadFlow } from './upload-flow';

export function DocumentScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkTo = useLinkToRecord();
  const { id } = useRouteParams<'Document'>();
  const query = useRevisions(id);
  const showRevision = (revision: Document) => navigation.setParams({ id: revision.id });
  const upload = useUploadFlow(showRevision);

  return (
    <RecordDetail
      title={t('documents.one')}
      query={query}
      renderActions={({ shown }) => <ShareButton document={shown} />}
      renderFooter={({ shown, current }) => (
        <Row align="stretch">
          {current.allowed_actions.includes('revise') && (
            <Button
              flex={1.5}
              variant="outlined"
              icon="upload"
              label={t('documents.newRevision')}
              onPress={() =>
                upload.start({ document_id: current.id, title: current.title, currentRevision: current.revision })
              }
            />
          )}
          <OpenButton document={shown} />
        </Row>
      )}
    >
      {({ shown, current, revisions }) => (
        <>
          {shown.status === 'superseded' && (
            <Notice
              message={t('documents.supersededNotice', { revision: current.revision })}
              action={
                <Button variant="text" label={t('documents.openCurrent')} onPress={() => showRevision(current)} />
              }
            />
          )}
          <DocumentSummary document={shown} />
          <RowGroup>
            <ListRow
              icon={RECORD_ICONS[shown.ref_type]}
              tone="blue"
              title={shown.ref_label}
              subtitle={t(`common.recordTypes.${shown.ref_type}`)}
              onPress={linkTo(shown.ref_type, shown.ref_id)}
            />
          </RowGroup>
          <RevisionList revisions={revisions} shown={shown} onShow={showRevision} />
          <RecordLinks type="document" id={shown.id} />
          {upload.sheets}
        </>
      )}
    </RecordDetail>
  );
}

function DocumentSummary({ document }: { document: Document }) {
  const { t } = useTranslation();
  const { open } = useOpenDocument(document);
  return (
    <SummaryCard
      icon={RECORD_ICONS.document}
      overline={joinParts(
        t('documents.revision', { revision: document.revision }),
        t(`documents.statuses.${document.status}`),
      )}
      title={document.title}
      subtitle={joinParts(document.file_name, formatFileSize(document.size_bytes))}
    >
      <Touchable aria-label={t('documents.preview')} onPress={open}>
        <DocumentThumbnail document={document} isLarge style={isImage(document) ? styles.image : styles.icon} />
      </Touchable>
    </SummaryCard>
  );
}

interface RevisionListProps {
  revisions: Document[];
  shown: Document;
  onShow: (revision: Document) => void;
}

function RevisionList({ revisions, shown, onShow }: RevisionListProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('documents.revisions')} aside={String(revisions.length)}>
      <RowGroup>
        {revisions.map((revision) => (
          <ListRow
            key={revision.id}
            icon={revision.id === shown.id ? 'eye' : 'history'}
            tone={revision.id === shown.id ? 'blue' : 'slate'}
            title={t('documents.revision', { revision: revision.revision })}
            subtitle={joinParts(revision.uploaded_by_name, formatDateTime(revision.uploaded_at))}
            trailing={
              <Pill
                tone={revision.status === 'current' ? 'green' : 'slate'}
                label={t(`documents.statuses.${revision.status}`)}
              />
            }
            onPress={() => onShow(revision)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function OpenButton({ document }: { document: Document }) {
  const { t } = useTranslation();
  const { open, isOpening } = useOpenDocument(document);
  return <Button flex={1} icon="open-in-new" label={t('documents.open')} isPending={isOpening} onPress={open} />;
}

function ShareButton({ document }: { document: Document }) {
  const { t } = useTranslation();
  const { share, isSharing } = useFileActions(describeDocumentFile(document));
  return <IconButton icon="export-variant" label={t('common.share')} disabled={isSharing} onPress={share} />;
}

const styles = StyleSheet.create({ image: { aspectRatio: 3 / 2 }, icon: { height: 120 } });
