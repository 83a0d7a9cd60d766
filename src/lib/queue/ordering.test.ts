import { groupEvents, type OrderedEvent } from './ordering';

const createEvent = (id: string, ...recordIds: string[]): OrderedEvent => ({ id, recordIds });
const createRefused = (id: string, ...recordIds: string[]): OrderedEvent => ({ id, recordIds, refusal: {} });

function listIds(events: OrderedEvent[], group: 'refused' | 'held' | 'ready') {
  return groupEvents(events)[group].map(({ id }) => id);
}

describe('groupEvents', () => {
  it('keeps ready events in the order of the work', () => {
    expect(listIds([createEvent('a', 'rim'), createEvent('b', 'hub'), createEvent('c', 'rim')], 'ready')).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  it('holds back only later events on the record of a refused one', () => {
    const events = [
      createEvent('a', 'rim'),
      createRefused('b', 'rim'),
      createEvent('c', 'rim'),
      createEvent('d', 'hub'),
    ];

    expect(listIds(events, 'held')).toEqual(['c']);
    expect(listIds(events, 'ready')).toEqual(['a', 'd']);
  });

  it('holds back an event that follows a held one on another record', () => {
    const events = [createRefused('a', 'rim'), createEvent('b', 'rim', 'order'), createEvent('c', 'order')];

    expect(listIds(events, 'held')).toEqual(['b', 'c']);
  });
});
