import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/form/Field';
import { PickerField } from '@/components/form/SelectField';
import { formatFolderPath } from '@/warehouse/helpers/folderTree';
import { useFolder } from '@/warehouse/hooks/useFolders';

import { type FolderChoices, FolderPickerSheet } from './FolderPickerSheet';

/** Holds a folder's id, or `null`. */
export function FolderField<Values extends FieldValues, Input>(
  props: FieldProps<Values, Input> & FolderChoices
): ReactElement {
  const { control, name, rootLabel, excludedId, ...layout } = props;
  const { t } = useTranslation('assets');
  const { field, fieldState } = useController({ control, name });
  const folder = useFolder(field.value);
  return (
    <PickerField
      {...layout}
      valueLabel={folder && formatFolderPath(folder.path)}
      placeholder={rootLabel ?? t('folders.none')}
      error={fieldState.error?.message}
      renderSheet={close => (
        <FolderPickerSheet
          rootLabel={rootLabel}
          excludedId={excludedId}
          selectedId={field.value}
          onSelect={selected => field.onChange(selected?.id ?? null)}
          onClose={close}
        />
      )}
    />
  );
}
