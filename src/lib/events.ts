import type { EventName, RecordType } from '@/services/generated';
import { zRecordType } from '@/services/generated/zod.gen';

export const getEventRecordType = (name: EventName): RecordType => zRecordType.parse(name.split('.')[0]);
