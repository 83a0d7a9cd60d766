import Big from 'big.js';
import { t } from 'i18next';

import { getSiteDate } from '@/lib/dates';
import { formatDate, formatQty, joinParts } from '@/lib/format';
import type { TraceStep } from '@/services/generated';

interface StepText {
  overline?: string;
  title: string;
  subtitle: string;
}

export function describeStep(step: TraceStep, hasSeveralSites: boolean): StepText {
  const { kind, order_number: order, partner_name: partner } = step;
  const label = step.record?.label ?? '';
  const date = step.at ? formatDate(getSiteDate(step.at)) : '';
  const kindName = t(`quality.trace.kinds.${kind}`);
  const site = hasSeveralSites && step.site_name;
  const repeat = step.is_repeat && t('quality.trace.listedAbove');
  switch (kind) {
    case 'receipt':
      return { overline: kindName, title: order ?? label, subtitle: joinParts(partner ?? label, date) };
    case 'made_by':
      return {
        overline: kindName,
        title: label,
        subtitle: joinParts(t('quality.trace.produced', { date }), site, repeat),
      };
    case 'used_by':
      return {
        overline: kindName,
        title: label,
        subtitle: joinParts(t('quality.trace.issued', { date }), site, repeat),
      };
    case 'input_lot':
    case 'output_lot':
      return { overline: kindName, title: step.lot, subtitle: joinParts(step.item_name, repeat) };
    case 'shipment':
      return { title: partner ?? label, subtitle: joinParts(order, date) };
    case 'stock': {
      const heldQty = step.quarantine_qty ?? '0';
      const state = Big(heldQty).gt(0)
        ? t('quality.trace.heldQty', { qty: formatQty(heldQty) })
        : t('quality.trace.notHeld');
      return { title: t('quality.trace.stockAt', { location: label }), subtitle: joinParts(site, state) };
    }
    default:
      return { title: kindName, subtitle: joinParts(label, site, date) };
  }
}
