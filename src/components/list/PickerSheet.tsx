import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { NoMatchState } from '@/components/common/States';

import { type ListQuery, QueryList } from './QueryList';

interface PickerSheetProps<Item> {
  title: string;
  search: string;
  onSearchChange: (search: string) => void;
  query: ListQuery<Item>;
  /** The row handles the press. */
  renderRow: (item: Item) => ReactNode;
  /** Shown when there is nothing to pick and no search. */
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

/** A searchable sheet of records. */
export function PickerSheet<Item extends { id: string }>(
  props: PickerSheetProps<Item>
): ReactElement {
  const { title, search, onSearchChange, query, renderRow, empty, header, footer, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet hasList title={title} onClose={onClose} footer={footer}>
      <View className="px-4">
        <SearchField value={search} onChange={onSearchChange} placeholder={t('actions.search')} />
      </View>
      <QueryList
        query={query}
        header={header}
        renderRow={renderRow}
        empty={search ? <NoMatchState search={search} onClear={() => onSearchChange('')} /> : empty}
      />
    </Sheet>
  );
}
