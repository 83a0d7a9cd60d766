import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import { create } from 'zustand';

import type {
  OperationLogInput,
  Problem,
  ReceiptInput,
  ScanEventType,
  ScanMatch,
  ShipmentInput,
  StockCountInput,
  StockTransferInput,
} from '@/services/generated';
import { evictStoredQueries } from '@/services/query-cache';

export interface Payloads {
  operation_log: OperationLogInput;
  receipt: ReceiptInput;
  shipment: ShipmentInput;
  stock_transfer: StockTransferInput;
  stock_count: StockCountInput;
}

export interface MaterialIssue {
  item_id: string;
  qty: string;
}

interface PostingFields {
  /** The client uuid. */
  id: string;
  /** The time of the work, on the server's clock. */
  occurredAt: string;
  title: string;
  detail: string;
  /** The order and the items that the posting changes. */
  recordIds: string[];
  /** The material that the server will issue by itself for a booking's output. */
  materialIssues?: MaterialIssue[];
  /** True once a request has left the phone, after which the server may have posted it. */
  wasSent?: boolean;
  refusal?: Problem;
  /** The phone's time of the server's confirmation. */
  postedAt?: number;
}

export type Posting<Type extends ScanEventType = ScanEventType> = {
  [Each in Type]: PostingFields & { type: Each; payload: Payloads[Each] };
}[Type];

/** A code that the phone could not resolve while offline. */
export interface QueuedScan {
  id: string;
  occurredAt: string;
  input: string;
  /** Present once the server has answered. */
  matches?: ScanMatch[];
}

export interface Queue {
  /** In the order of the work. */
  postings: Posting[];
  /** The latest confirmed postings, oldest first. */
  posted: Posting[];
  scans: QueuedScan[];
  /** Stored, so that it still applies after a restart without a network. */
  clockOffsetMs: number;
  lastSyncedAt: number;
}

const EMPTY_QUEUE: Queue = { postings: [], posted: [], scans: [], clockOffsetMs: 0, lastSyncedAt: 0 };

/** Mirrors storage. Change it only through updateQueue. */
export const useQueueStore = create<Queue>(() => EMPTY_QUEUE);

let storageKey: string | undefined;
let lastOperation: Promise<unknown> = Promise.resolve();

function runExclusively(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(noop);
  return result;
}

/** Loads the queue of one user on one server. Signing out leaves it in storage. */
export function openQueue(serverUrl: string, userId: string): Promise<void> {
  return runExclusively(async () => {
    const key = `taktline.queue.${userId}.${serverUrl}`;
    const stored = await AsyncStorage.getItem(key);
    storageKey = key;
    useQueueStore.setState(stored ? (JSON.parse(stored) as Queue) : EMPTY_QUEUE);
  });
}

export function closeQueue(): Promise<void> {
  return runExclusively(() => {
    storageKey = undefined;
    useQueueStore.setState(EMPTY_QUEUE);
    return Promise.resolve();
  });
}

/** Stores a change, and only then shows it. If storage is full, the cache makes room. */
export function updateQueue(getChanges: (queue: Queue) => Partial<Queue>): Promise<void> {
  return runExclusively(async () => {
    if (!storageKey) throw new Error('updateQueue was called while no queue is open');
    const queue = { ...useQueueStore.getState(), ...getChanges(useQueueStore.getState()) };
    const serialized = JSON.stringify(queue);
    try {
      await AsyncStorage.setItem(storageKey, serialized);
    } catch {
      await evictStoredQueries();
      await AsyncStorage.setItem(storageKey, serialized);
    }
    useQueueStore.setState(queue);
  });
}

export const changePosting = (id: string, changes: Partial<PostingFields>): Promise<void> =>
  updateQueue(({ postings }) => ({
    postings: postings.map((each) => (each.id === id ? { ...each, ...changes } : each)),
  }));

export const removePosting = (id: string): Promise<void> =>
  updateQueue(({ postings }) => ({ postings: postings.filter((each) => each.id !== id) }));

export const removeScan = (id: string): Promise<void> =>
  updateQueue(({ scans }) => ({ scans: scans.filter((each) => each.id !== id) }));
