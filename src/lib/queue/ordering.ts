/** The part of a queued posting that decides when it may be sent. */
export interface OrderedEvent {
  id: string;
  /** The records and stock that the event changes. Events that share one keep their order. */
  recordIds: string[];
  /** Present while the server's refusal awaits a fix. */
  refusal?: unknown;
}

/**
 * Splits `events`, which are in the order of the work. A refused event holds back the later events that
 * share a record with it, and each of those holds back others in turn. The rest are ready.
 */
export function groupEvents<Event extends OrderedEvent>(events: readonly Event[]) {
  const groups = { refused: [] as Event[], held: [] as Event[], ready: [] as Event[] };
  const blockedIds = new Set<string>();
  for (const event of events) {
    const isHeld = event.recordIds.some((id) => blockedIds.has(id));
    if (!event.refusal && !isHeld) {
      groups.ready.push(event);
      continue;
    }
    groups[event.refusal ? 'refused' : 'held'].push(event);
    event.recordIds.forEach((id) => blockedIds.add(id));
  }
  return groups;
}
