import { FlashList } from '@shopify/flash-list';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Binding } from '@/components/form/fields';
import { PickerSheet } from '@/components/picker-sheet';
import { StateView } from '@/components/state-view';
import { Icon, ListRow, Row, SearchField, SelectField } from '@/components/ui';
import type { Search } from '@/hooks/use-search';

interface Choice {
  value: string;
  title: string;
  subtitle?: string;
}

interface ChoiceSource {
  findChoices: (searchText: string) => Choice[];
  noMatchesMessage: string;
}

interface SearchSelectFieldProps extends ChoiceSource {
  label: string;
  hint?: string;
  formatValue: (value: string) => string;
}

/** A field whose value is one of a long list that the app itself holds. */
export function SearchSelectField<Values extends FieldValues>(props: Binding<Values> & SearchSelectFieldProps) {
  const { control, name, label, hint, formatValue, ...source } = props;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const pickValue = (value: string) => {
    setIsOpen(false);
    field.onChange(value);
  };
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        text={formatValue(field.value)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet title={label} onClose={() => setIsOpen(false)}>
          {(search) => <ChoiceList {...source} search={search} value={field.value} onPick={pickValue} />}
        </PickerSheet>
      )}
    </>
  );
}

interface ChoiceListProps extends ChoiceSource {
  search: Search;
  value: string;
  onPick: (value: string) => void;
}

function ChoiceList({ findChoices, noMatchesMessage, search, value, onPick }: ChoiceListProps) {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <SearchField search={search} placeholder={t('common.search')} />
      </Row>
      <View style={styles.list}>
        <FlashList
          data={sortBy(findChoices(search.text.trim()), (choice) => choice.value !== value)}
          keyExtractor={(choice) => choice.value}
          renderItem={({ item: choice }) => (
            <ListRow
              title={choice.title}
              subtitle={choice.subtitle}
              trailing={choice.value === value && <Icon name="check-circle" size={24} color="primary" />}
              hasChevron={false}
              onPress={() => onPick(choice.value)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <StateView icon="magnify" title={t('states.noMatchesTitle')} message={noMatchesMessage} />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
