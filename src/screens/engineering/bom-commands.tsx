import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { TotalFooter } from '@/components/total-footer';
import { Button, IconButton, Notice } from '@/components/ui';
import { useDeletion } from '@/hooks/use-deletion';
import { formatMoney } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { type Bom, deleteBom, releaseBom } from '@/services/generated';
import { describeError } from '@/services/problem';
import { useCommand } from '@/services/use-command';
import { askConfirmation, showToast } from '@/stores/overlays';

export function BomActions({ bom }: { bom: Bom }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowed = bom.allowed_actions;
  const deletion = useDeletion(() => deleteBom({ path: { id: bom.id } }), {
    title: t('engineering.bom.deleteTitle'),
    message: t('engineering.bom.deleteMessage', { revision: bom.revision, name: bom.item_name }),
  });
  const openHistory = () => navigation.push('BomRevisions', { itemId: bom.item_id });
  const canEdit = allowed.includes('edit');
  return (
    <>
      {canEdit ? (
        <IconButton
          icon="pencil"
          label={t('engineering.editor.editTitle')}
          onPress={() => navigation.navigate('BomEditor', { id: bom.id })}
        />
      ) : (
        <IconButton icon="history" label={t('engineering.bom.history')} onPress={openHistory} />
      )}
      <ActionMenu
        actions={[
          canEdit && { icon: 'history', label: t('engineering.bom.history'), onPress: openHistory },
          allowed.includes('delete') && { ...deletion, label: t('engineering.bom.deleteDraft') },
        ]}
      />
    </>
  );
}

export const hasFooter = ({ rolled_up_cost: cost, allowed_actions: allowed }: Bom): boolean =>
  cost !== undefined || allowed.includes('release') || allowed.includes('revise');

export function BomFooter({ bom }: { bom: Bom }) {
  const { t } = useTranslation();
  // A cycle's path is too long for a toast, and stays until the draft changes.
  const [refusal, setRefusal] = useState<{ version: number; message: string }>();
  const release = useCommand((_: void, options) => releaseBom({ path: { id: bom.id }, ...options }), {
    onSuccess: ({ revision }) => showToast({ message: t('engineering.bom.released', { revision }) }),
    onError: (error) => setRefusal({ version: bom.version, message: describeError(error) }),
  });

  const confirmRelease = async () => {
    const isConfirmed = await askConfirmation({
      title: t('engineering.bom.releaseTitle', { revision: bom.revision }),
      message: t(bom.released_bom_id ? 'engineering.bom.releaseMessage' : 'engineering.bom.releaseFirstMessage'),
      confirmLabel: t('engineering.bom.release'),
    });
    if (isConfirmed) release.run();
  };

  const nextStep = bom.allowed_actions.includes('release') ? (
    <Button
      icon="lock"
      label={t('engineering.bom.release')}
      isPending={release.isPending}
      onPress={() => void confirmRelease()}
    />
  ) : (
    bom.allowed_actions.includes('revise') && <ReviseButton bom={bom} />
  );
  return (
    <>
      {refusal?.version === bom.version && <Notice tone="red" message={refusal.message} />}
      {bom.rolled_up_cost === undefined ? (
        nextStep
      ) : (
        <TotalFooter label={t('engineering.bom.rolledUpCost')} value={formatMoney(bom.rolled_up_cost)}>
          {nextStep}
        </TotalFooter>
      )}
    </>
  );
}

/** Opens the item's draft if it has one, so that two people do not start two. */
function ReviseButton({ bom: { id, draft_bom_id: draftId, next_revision: revision } }: { bom: Bom }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      icon="pencil"
      label={draftId ? t('engineering.bom.continueDraft') : t('engineering.bom.draftRevision', { revision })}
      onPress={() => (draftId ? navigation.push('Bom', { id: draftId }) : navigation.navigate('BomEditor', { id }))}
    />
  );
}
