import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/metrics';
import { type Search, useSearch } from '@/hooks/use-search';
import { useTheme } from '@/hooks/use-theme';

import { type EmptyContent, ListPlaceholder, type ListQuery } from './record-list';
import { Button, Icon, IconButton, type IconName, ListRow, Row, SearchField, Sheet, Text } from './ui';

export interface PickerRow {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  valueTone?: Tone;
}

export interface CreationControls<Choice> {
  /** The search text, which the new record's name starts as. */
  name: string;
  onCreated: (choice: Choice) => void;
  onClose: () => void;
}

interface PickerListProps<Choice> {
  /** From a parent that is itself inside the sheet, and calls the list's hook with search.query. */
  query: ListQuery<Choice>;
  search: Search;
  searchAccessory?: ReactNode;
  describeRow: (choice: Choice) => PickerRow;
  empty: EmptyContent;
  /** Called with one choice on a tap, or with all when isMultiple. */
  onPick: (choices: [Choice, ...Choice[]]) => void;
  isMultiple?: boolean;
  /** Lets the user create a missing choice in a sheet, which then counts as picked. */
  creation?: { label: string; renderSheet: (controls: CreationControls<Choice>) => ReactNode } | false;
}

interface PickerSheetProps {
  title: string;
  onClose: () => void;
  /** Returns a component that loads the choices for search and renders a PickerList. */
  children: (search: Search) => ReactNode;
}

/** The searchable sheet of every reference field. */
export function PickerSheet({ title, onClose, children }: PickerSheetProps) {
  return (
    <Sheet isTall title={title} onClose={onClose}>
      <SearchScope>{children}</SearchScope>
    </Sheet>
  );
}

function SearchScope({ children }: Pick<PickerSheetProps, 'children'>) {
  return children(useSearch());
}

export function PickerList<Choice extends { id: string }>({
  query,
  search,
  searchAccessory,
  describeRow,
  empty,
  onPick,
  isMultiple,
  creation,
}: PickerListProps<Choice>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selection, setSelection] = useState<Choice[]>([]);
  const [isCreating, setIsCreating] = useState(false);
  const [firstSelected, ...otherSelected] = selection;
  const createProps =
    creation && ({ icon: 'plus', label: creation.label, onPress: () => setIsCreating(true) } as const);
  const emptyContent = createProps ? { ...empty, actions: <Button {...createProps} /> } : empty;

  const renderChoice = (choice: Choice) => {
    const { value, valueTone, ...row } = describeRow(choice);
    if (!isMultiple)
      return (
        <ListRow {...row} value={value} valueTone={valueTone} hasChevron={false} onPress={() => onPick([choice])} />
      );

    const others = selection.filter(({ id }) => id !== choice.id);
    const isSelected = others.length < selection.length;
    return (
      <View style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}>
        <ListRow
          {...row}
          tone={isSelected ? 'blue' : 'slate'}
          isSelected={isSelected}
          onPress={() => setSelection(isSelected ? others : [...selection, choice])}
          trailing={
            <Row gap="md">
              <Text weight="bold" tone={valueTone} isNumeric>
                {value}
              </Text>
              <Icon name={isSelected ? 'check-circle' : 'plus-circle-outline'} size={26} color="primary" />
            </Row>
          }
        />
      </View>
    );
  };

  return (
    <>
      <Row>
        <SearchField search={search} placeholder={t('common.search')} />
        {searchAccessory}
        {createProps && <IconButton isTonal {...createProps} />}
      </Row>
      <View style={styles.list}>
        <FlashList
          data={query.data?.pages.flatMap((page) => page.data)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderChoice(item)}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
          ListEmptyComponent={
            <ListPlaceholder query={query} isNarrowed={search.query !== undefined} empty={emptyContent} />
          }
        />
      </View>
      {isMultiple && (
        <Button
          label={firstSelected ? t('common.addSelected', { count: selection.length }) : t('common.selectItems')}
          disabled={!firstSelected}
          onPress={() => firstSelected && onPick([firstSelected, ...otherSelected])}
        />
      )}
      {isCreating &&
        creation &&
        creation.renderSheet({
          name: search.text.trim(),
          onCreated: (created) => onPick(firstSelected ? [firstSelected, ...otherSelected, created] : [created]),
          onClose: () => setIsCreating(false),
        })}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.sm },
  row: { borderRadius: radii.tile, marginBottom: 2 },
});
