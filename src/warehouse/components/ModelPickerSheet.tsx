import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/States';
import { PickerSheet } from '@/components/list/PickerSheet';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import type { Schema } from '@/lib/api/types';
import { useModels } from '@/warehouse/hooks/useModels';

import { ModelRow } from './ModelRow';

type Model = Schema<'Model'>;

interface ModelPickerSheetProps {
  /** Restricts the list to bulk stock (`true`) or to models with tagged assets (`false`). */
  isBulk?: boolean;
  /** Shown at the end of a row, such as the model's availability. */
  renderTrailing?: (model: Model) => ReactNode;
  onSelect: (model: Model) => void;
  onClose: () => void;
}

/** Picks an active model. */
export function ModelPickerSheet({
  isBulk,
  renderTrailing,
  onSelect,
  onClose,
}: ModelPickerSheetProps): ReactElement {
  const { t } = useTranslation('assets');
  const [search, setSearch] = useState('');
  const query = useModels({ active: true, is_bulk: isBulk, search: useDebouncedValue(search) });
  return (
    <PickerSheet
      title={t('models.choose')}
      search={search}
      onSearchChange={setSearch}
      query={query}
      renderRow={model => (
        <ModelRow
          model={model}
          trailing={renderTrailing?.(model)}
          onPress={() => {
            onClose();
            onSelect(model);
          }}
        />
      )}
      empty={
        <EmptyState
          icon="albums-outline"
          title={t('models.empty.title')}
          message={t('models.empty.message')}
        />
      }
      onClose={onClose}
    />
  );
}
