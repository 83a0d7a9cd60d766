import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { useQueueStore } from '@/stores/queue';

/** Says how many postings are still only on this phone. */
export function QueueNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const postings = useQueueStore((state) => state.postings);
  if (postings.length === 0) return null;

  const refusedCount = postings.filter(({ refusal }) => refusal).length;
  const action = <Button variant="text" label={t('home.queueOpen')} onPress={() => navigation.navigate('SyncQueue')} />;
  return refusedCount > 0 ? (
    <Notice tone="red" message={t('home.queueNeedsFix', { count: refusedCount })} action={action} />
  ) : (
    <Notice icon="cloud-upload" message={t('home.queueWaiting', { count: postings.length })} action={action} />
  );
}
