import has from 'lodash/has';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/metrics';

import { OfflineBanner } from '../freshness-notices';
import { Footer, pageStyles, Screen, type ScreenProps } from '../screen';
import { Notice } from '../ui';
import { type Conflict, useConflictMerge } from './use-conflict-merge';
import { useDraft } from './use-draft';
import { useLeaveGuard } from './use-leave-guard';
import type { AnyForm } from './use-submit';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenProps {
  form: AnyForm<Values, Output>;
  /** Keeps unsaved values across leaving and restarting, for example `item.${id ?? 'new'}`. Never for passwords. */
  draftKey?: string;
  /** The stored record as form values, with its version. They are merged into the form after a version conflict. */
  storedValues?: Values;
  /** Lists what someone else changed, for the conflict notice. */
  describeConflict?: (conflict: Conflict<Values>) => string[];
  footer: ReactNode;
  children: ReactNode;
}

/** A screen of fields that stays usable with the keyboard open, guards unsaved edits and shows a failed save. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>) {
  const { form, draftKey, storedValues, describeConflict, footer, children, ...screenProps } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const { submitCount, errors } = useFormState({ control: form.control });
  const conflict = useConflictMerge(form, storedValues);
  useDraft(form, draftKey);
  useLeaveGuard(form, draftKey !== undefined);

  // An invalid text field takes the focus, which scrolls to it. Pickers take none, and stand at the top of a form.
  const hasPickerError = Object.entries(errors).some(
    ([name, error]) => name !== 'root' && error?.message && !has(error, 'ref.focus'),
  );
  useEffect(() => {
    if (hasPickerError) scrollRef.current?.scrollTo({ y: 0 });
  }, [submitCount, hasPickerError]);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.content, { paddingBottom: spacing.lg }]}
      >
        <OfflineBanner updatedAt={0} />
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>
          {conflict && (
            <Notice message={[t('common.conflictMerged'), ...(describeConflict?.(conflict) ?? [])].join('\n')} />
          )}
          <FormError form={form} />
          {footer}
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}

/** Shows why a form was not saved. FormScreen has one; a form in a sheet adds its own. */
export function FormError<Values extends FieldValues, Output>({ form }: { form: AnyForm<Values, Output> }) {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="red" message={message} /> : null;
}
