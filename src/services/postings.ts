import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { getServerTime } from '@/stores/connection';
import { type MaterialIssue, type Payloads, type Posting, updateQueue } from '@/stores/queue';

import type { ScanEventType } from './generated';

export type PostingDraft = {
  [Type in ScanEventType]: {
    type: Type;
    payload: Payloads[Type];
    /** The queue row's first line, such as "Move 80 × HL Road Rim". */
    title: string;
    /** Its second line, such as "A-01-02 to LINE-2". */
    detail: string;
    /** The items whose stock changes, where the payload names only order lines or an operation. */
    itemIds?: string[];
    materialIssues?: MaterialIssue[];
  };
}[ScanEventType];

function listPayloadIds({ type, payload }: PostingDraft): string[] {
  switch (type) {
    case 'operation_log':
      return [payload.wo_id];
    case 'receipt':
      return [payload.purchase_order_id];
    case 'shipment':
      return [payload.sales_order_id];
    case 'stock_transfer':
      return [payload.item_id];
    case 'stock_count':
      return payload.lines.map((line) => line.item_id);
  }
}

/** Stores a posting. If `id` is queued already, the posting keeps that one's position and time of work. */
export function enqueuePosting(id: string, draft: PostingDraft): Promise<void> {
  const { itemIds = [], ...content } = draft;
  const recordIds = uniq([...listPayloadIds(draft), ...itemIds]);
  return updateQueue(({ postings }) => {
    const replaced = postings.find((each) => each.id === id);
    if (replaced) {
      const fixed = { ...content, id, recordIds, occurredAt: replaced.occurredAt, wasSent: replaced.wasSent };
      return { postings: postings.map((each) => (each === replaced ? fixed : each)) };
    }
    // A clock that was set back must not date this posting before the previous one.
    const previousTime = Date.parse(postings[postings.length - 1]?.occurredAt ?? '') || 0;
    const occurredAt = new Date(Math.max(getServerTime(), previousTime + 1)).toISOString();
    return { postings: [...postings, { ...content, id, recordIds, occurredAt }] };
  });
}

/** Returns whether a posting changes an order, an item or a location. */
export function concernsRecord({ type, payload, recordIds }: Posting, recordId: string): boolean {
  const locationIds = compact([
    type === 'stock_count' && payload.location_id,
    type === 'stock_transfer' && payload.from_location_id,
    type === 'stock_transfer' && payload.to_location_id,
  ]);
  return recordIds.includes(recordId) || locationIds.includes(recordId);
}
