import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, FieldMessage, Row, Text, TextField } from '@/components/ui';
import { spacing } from '@/constants/metrics';

import type { BookingOutput, BookingValues } from './booking-form';
import { ChoiceChip } from './choice-chip';

interface ScrapReasonFieldProps {
  control: Control<BookingValues, unknown, BookingOutput>;
  /** The company's list. */
  reasons: string[];
}

/** The company's scrap reasons, and Other with an optional description. */
export function ScrapReasonField({ control, reasons }: ScrapReasonFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'scrap_reason' });
  const otherLabel = t('production.shopFloor.otherReason');
  const listedReasons = reasons.filter((reason) => reason !== otherLabel);
  const [isOther, setIsOther] = useState(field.value !== '' && !listedReasons.includes(field.value));
  const [description, setDescription] = useState(isOther ? field.value : '');

  const chooseReason = (reason: string) => {
    setIsOther(reason === otherLabel);
    field.onChange((reason === otherLabel && description.trim()) || reason);
  };
  const changeDescription = (text: string) => {
    setDescription(text);
    field.onChange(text.trim() || otherLabel);
  };

  return (
    <Column>
      <Text variant="title" style={styles.title}>
        {t('production.shopFloor.scrapReason')}
      </Text>
      <Row wrap role="radiogroup" align="stretch">
        {[...listedReasons, otherLabel].map((reason) => (
          <ChoiceChip
            key={reason}
            role="radio"
            label={reason}
            isSelected={reason === (isOther ? otherLabel : field.value)}
            onPress={() => chooseReason(reason)}
            style={styles.chip}
          />
        ))}
      </Row>
      {isOther && (
        <TextField
          label={t('production.shopFloor.otherReasonField')}
          value={description}
          onChange={changeDescription}
        />
      )}
      {fieldState.error?.message ? <FieldMessage message={fieldState.error.message} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs },
  chip: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: 6 },
});
