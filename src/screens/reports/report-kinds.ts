import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { ReportGrouping, ReportName } from '@/services/generated';

interface ReportKind {
  icon: IconName;
  tone: Tone;
  needsCostRead?: boolean;
  /** Which direction of change is good news, if either is. */
  goodDirection?: 1 | -1;
  /** The report states a value at one date, and its chart shows parts of it rather than months. */
  isBalance?: boolean;
  groupings?: ReportGrouping[];
}

export const REPORT_KINDS: Record<ReportName, ReportKind> = {
  'sales-by-month': { icon: 'chart-bar', tone: 'blue', goodDirection: 1 },
  margins: {
    icon: 'cash-multiple',
    tone: 'green',
    needsCostRead: true,
    goodDirection: 1,
    groupings: ['customer', 'item'],
  },
  'on-time-delivery': { icon: 'truck-check', tone: 'violet', goodDirection: 1 },
  scrap: { icon: 'delete-variant', tone: 'red', goodDirection: -1, groupings: ['reason', 'item', 'work_centre'] },
  'stock-value': { icon: 'archive', tone: 'amber', needsCostRead: true, isBalance: true },
  'supplier-on-time': { icon: 'store-clock', tone: 'cyan', goodDirection: 1 },
};
