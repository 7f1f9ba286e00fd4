import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { textSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { LIMITS } from '@/lib/api/generated/limits';
import { FolderField } from '@/warehouse/components/FolderField';
import type { Folder } from '@/warehouse/helpers/folderTree';
import { useSaveFolder } from '@/warehouse/hooks/useFolders';

const schema = z.object({ name: textSchema(LIMITS.Name), parent_id: z.string().nullable() });

interface FolderFormSheetProps {
  /** It has no id when it only holds the parent of a new folder. */
  folder: Partial<Folder>;
  onClose: () => void;
}

export function FolderFormSheet({ folder, onClose }: FolderFormSheetProps): ReactElement {
  const { t } = useTranslation('assets');
  const form = useSaveForm({
    schema,
    initialValues: { name: folder.name ?? '', parent_id: folder.parent_id ?? null },
    revision: folder.revision,
    save: useSaveFolder(folder.id),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t(folder.id ? 'folders.edit' : 'folders.new')} form={form} onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('fields.name')}
        onSubmitEditing={form.submit}
      />
      <FolderField
        control={form.control}
        name="parent_id"
        label={t('folders.parent')}
        rootLabel={t('folders.topLevel')}
        excludedId={folder.id}
      />
    </FormSheet>
  );
}
