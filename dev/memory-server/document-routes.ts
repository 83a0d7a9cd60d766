import { randomUUID } from 'node:crypto';

import type { Document, DocumentUpload } from '@/services/generated';

import { createProblemReply, type RecordedRequest, Reply, type UploadedFile } from './http';
import type { MemoryServer } from './server';

interface Revision {
  firstRevisionId: string;
  document: Document;
  content: Buffer;
}

export function addDocumentRoutes(server: MemoryServer): void {
  // Newest first, like the lists.
  const revisions: Revision[] = [];
  const findRevision = (id?: string) => revisions.find(({ document }) => document.id === id);
  const listSiblings = (revision?: Revision) =>
    revisions.filter(({ firstRevisionId }) => firstRevisionId === revision?.firstRevisionId);
  const createPage = (rows: Revision[]) => ({ data: rows.map(({ document }) => document), next_cursor: null });
  const withRevision = (respond: (revision: Revision) => object) => (request: RecordedRequest) => {
    const revision = findRevision(request.path.split('/')[2]);
    return revision ? respond(revision) : createProblemReply({ status: 404, code: 'not_found' });
  };

  server.setFixture('POST /documents', ({ body }) => {
    const { file, ...fields } = body as Omit<DocumentUpload, 'file'> & { file: UploadedFile };
    const [previous] = listSiblings(findRevision(fields.document_id));
    const document: Document = {
      id: randomUUID(),
      ref_type: previous?.document.ref_type ?? fields.ref_type ?? 'item',
      ref_id: previous?.document.ref_id ?? fields.ref_id ?? randomUUID(),
      ref_label: 'Linked record',
      title: fields.title ?? previous?.document.title ?? file.name,
      revision: (previous?.document.revision ?? 0) + 1,
      status: 'current',
      file_name: file.name,
      content_type: file.type,
      size_bytes: file.content.length,
      uploaded_by: server.account.me.id,
      uploaded_by_name: server.account.me.name,
      uploaded_at: new Date().toISOString(),
      allowed_actions: ['revise'],
    };
    if (previous) previous.document.status = 'superseded';
    revisions.unshift({ firstRevisionId: previous?.firstRevisionId ?? document.id, document, content: file.content });
    return document;
  });

  server.setFixture('GET /documents', ({ query }) =>
    createPage(
      revisions.filter(
        ({ document }) => document.status === 'current' && (!query.ref_id || document.ref_id === query.ref_id),
      ),
    ),
  );
  server.setFixture(
    'GET /documents/{id}',
    withRevision(({ document }) => document),
  );
  server.setFixture(
    'GET /documents/{id}/revisions',
    withRevision((revision) => createPage(listSiblings(revision))),
  );
  server.setFixture(
    'GET /documents/{id}/file',
    withRevision(({ document, content }) => new Reply(200, content, document.content_type)),
  );
}
