import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { joinDetails } from '@/helpers/text';
import type { Schema } from '@/lib/api/types';

interface ImportErrorsProps {
  errors: Schema<'ImportError'>[];
  errorCount: number;
}

export function ImportErrors({ errors, errorCount }: ImportErrorsProps): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <>
      <Notice tone="danger" message={t('import.errors.summary', { count: errorCount })} />
      <RowGroup>
        {errors.map(({ row, column, message }, index) => (
          <View key={index} accessible className="gap-0.5 px-3.5 py-3">
            <Text variant="row">
              {row === null
                ? t('import.steps.columns')
                : joinDetails(t('import.errors.row', { row }), column)}
            </Text>
            <Text variant="detail" color="muted">
              {message}
            </Text>
          </View>
        ))}
      </RowGroup>
      {errorCount > errors.length && (
        <Text variant="detail" color="muted" className="text-center">
          {t('import.errors.more', { count: errorCount - errors.length })}
        </Text>
      )}
    </>
  );
}
