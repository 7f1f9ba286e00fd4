import { useTranslation } from 'react-i18next';

import type { BulkAction } from '@/components/list/bulkAction';
import { useBulkActivation, useBulkDelete } from '@/components/list/useRecordActions';
import type { Schema } from '@/lib/api/types';
import { useApi } from '@/lib/workspace';
import { deleteModel, updateModel } from '@/warehouse/api/models.api';

type Model = Schema<'Model'>;

export function useModelBulkActions(): BulkAction<Model>[] {
  const { t } = useTranslation(['assets', 'common']);
  const api = useApi();
  return [
    ...useBulkActivation<Model>('manage_assets', model =>
      updateModel(api, model.id, model.revision, model)
    ),
    ...useBulkDelete<Model>({
      getConfirmation: count => ({
        title: t('models.bulkDeleteTitle', { count }),
        message: t('common:bulk.deleteUnusedMessage'),
      }),
      apply: model => deleteModel(api, model.id),
    }),
  ];
}
