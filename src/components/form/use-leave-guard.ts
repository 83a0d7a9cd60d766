import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { askChoice } from '@/stores/overlays';

import type { AnyForm } from './use-submit';

/** Asks before the back button, Android's back or the iOS swipe leaves unsaved edits. */
export function useLeaveGuard<Values extends FieldValues, Output>(
  form: AnyForm<Values, Output>,
  hasDraft: boolean,
): void {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { subscribe } = form;
  // A save cleans the form and navigates in one step, before isDirty has rendered.
  const isDirtyNow = useRef(false);
  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        callback: (state) => void (isDirtyNow.current = state.isDirty ?? false),
      }),
    [subscribe],
  );

  const confirmLeaving = async () => {
    const choice = await askChoice({
      title: t('common.unsavedTitle'),
      message: t(hasDraft ? 'common.unsavedDraftMessage' : 'common.unsavedMessage'),
      confirmLabel: t('common.discardChanges'),
      alternativeLabel: hasDraft ? t('common.keepDraft') : undefined,
      isDestructive: true,
    });
    if (choice === 'confirm') form.reset();
    return choice !== 'cancel';
  };

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (!isDirtyNow.current) navigation.dispatch(action);
    else void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });
}
