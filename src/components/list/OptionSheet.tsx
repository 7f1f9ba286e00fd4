import { type ReactElement, useState } from 'react';

import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { normalizeText } from '@/helpers/text';

import { PickerSheet } from './PickerSheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of a fixed list of options. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [search, setSearch] = useState('');

  function renderRow(option: Option<Value>): ReactElement {
    return (
      <Row
        key={option.value}
        title={option.label}
        subtitle={option.description}
        trailing={option.value === value ? <Icon name="checkmark" color="accent-text" /> : null}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowGroup>{options.map(renderRow)}</RowGroup>
      </Sheet>
    );
  }
  const searchTerm = normalizeText(search.trim());
  const matches = options
    .filter(option =>
      normalizeText(`${option.label} ${option.description ?? ''}`).includes(searchTerm)
    )
    .map(option => ({ ...option, id: option.value }));
  return (
    <PickerSheet
      title={title}
      search={search}
      onSearchChange={setSearch}
      query={{ data: matches, error: null, refetch: () => undefined }}
      renderRow={renderRow}
      empty={null}
      onClose={onClose}
    />
  );
}
