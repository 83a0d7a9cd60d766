import { type LinkToRecord, useLinkToRecord } from '@/hooks/use-link-to-record';
import { useAppNavigation } from '@/navigation/hooks';

/** Extends useLinkToRecord to MRP's sources, which can be another suggestion. */
export function useSourceLink(): LinkToRecord {
  const navigation = useAppNavigation();
  const linkTo = useLinkToRecord();
  return (type, id) =>
    type === 'suggestion' && id ? () => navigation.push('MrpSuggestion', { id }) : linkTo(type, id);
}
