import { zEventName } from '@/services/generated/zod.gen';

import { EVENT_GROUPS, listEvents } from './event-groups';

test('EVENT_GROUPS lists each event once', () => {
  const actual = EVENT_GROUPS.flatMap(({ recordTypes }) => listEvents(recordTypes));
  expect(actual.sort()).toEqual([...zEventName.options].sort());
});
