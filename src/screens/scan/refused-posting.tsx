import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PostingRow } from '@/components/posting-row';
import { Button, Column, Icon, Row, RowGroup, Text } from '@/components/ui';
import { useTheme } from '@/hooks/use-theme';
import { useAppNavigation } from '@/navigation/hooks';
import { describeProblem } from '@/services/problem';
import { retryPosting } from '@/services/queue-sender';
import { showErrorToast } from '@/services/use-command';
import type { Posting } from '@/stores/queue';

import { isFixable } from './fixable-refusals';
import { confirmDiscard, openFixScreen, refreshOrder } from './posting-actions';

/** A refused posting with its Fix banner. */
export function RefusedPosting({ posting }: { posting: Posting }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const refresh = useMutation({ mutationFn: refreshOrder });
  const startFix = () => refresh.mutate(posting, { onSettled: () => openFixScreen(navigation, posting) });
  const canFix = isFixable(posting);
  return (
    <RowGroup tone="red">
      <PostingRow posting={posting} />
      <Column padding="md" style={{ backgroundColor: tones.red.tile }}>
        <Row role="alert" align="flex-start">
          <Icon name="alert-circle" tone="red" />
          <Text weight="semibold" tone="red" style={styles.message}>
            {posting.refusal && describeProblem(posting.refusal)}
          </Text>
        </Row>
        {!canFix && (
          <Text variant="meta" color="textSecondary">
            {t('scan.queue.notFixable')}
          </Text>
        )}
        <Row>
          <Button
            flex={1}
            variant="outlinedDanger"
            label={t('common.discard')}
            onPress={() => void confirmDiscard(posting)}
          />
          <Button
            flex={1}
            variant="outlined"
            label={t('common.retry')}
            onPress={() => void retryPosting(posting.id).catch(showErrorToast)}
          />
          {canFix && (
            <Button
              flex={1}
              icon="wrench"
              label={t('scan.queue.fix')}
              isPending={refresh.isPending}
              onPress={startFix}
            />
          )}
        </Row>
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
