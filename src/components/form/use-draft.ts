import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useMe } from '@/hooks/use-session';
import { showToast } from '@/stores/overlays';

import { mergeValues } from './merge-values';
import type { AnyForm } from './use-submit';

const WRITE_DELAY_MS = 300;

interface Draft<Values> {
  /** What the form started from. */
  base: Values;
  values: Values;
}

/** Stores a form's unsaved values under draftKey, and restores them when the form opens again. */
export function useDraft<Values extends FieldValues, Output>(
  form: AnyForm<Values, Output>,
  draftKey: string | undefined,
): void {
  const userId = useMe().id;
  const { subscribe, reset, getValues } = form;

  useEffect(() => {
    if (!draftKey) return;
    const storageKey = `taktline.draft.${userId}.${draftKey}`;
    const initialValues = getValues();
    void AsyncStorage.getItem(storageKey).then((draft) => {
      if (!draft || !isEqual(getValues(), initialValues)) return;
      // The record may have changed since, so only the edits are restored.
      const { base, values } = JSON.parse(draft) as Draft<Values>;
      reset(mergeValues(base, initialValues, values), { keepDefaultValues: true });
      showToast({ message: t('common.draftRestored'), action: { label: t('common.discard'), onPress: () => reset() } });
    });

    const writeDraft = debounce((isDirty: boolean | undefined, base: unknown) => {
      void (isDirty
        ? AsyncStorage.setItem(storageKey, JSON.stringify({ base, values: getValues() }))
        : AsyncStorage.removeItem(storageKey));
    }, WRITE_DELAY_MS);
    const unsubscribe = subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ isDirty, defaultValues }) => writeDraft(isDirty, defaultValues),
    });
    return () => {
      unsubscribe();
      writeDraft.flush();
    };
  }, [draftKey, userId, subscribe, reset, getValues]);
}
