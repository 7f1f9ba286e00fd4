import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { getErrorMessage } from '@/i18n/getErrorMessage';

interface BulkProgressSheetProps {
  title: string;
  attemptedCount: number;
  totalCount: number;
  onStop: () => void;
}

export function BulkProgressSheet(props: BulkProgressSheetProps): ReactElement {
  const { title, attemptedCount, totalCount, onStop } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onStop}
      footer={
        <Button variant="outline" label={t('bulk.stop')} onPress={onStop} className="flex-1" />
      }>
      <ProgressBar label={title} value={attemptedCount} max={totalCount} />
      <Text color="muted">{t('bulk.progress', { attemptedCount, totalCount })}</Text>
    </Sheet>
  );
}

interface BulkFailureSheetProps {
  failures: { name: string; error: unknown }[];
  onClose: () => void;
}

/** Names the records that a bulk action did not change, under each reason. */
export function BulkFailureSheet({ failures, onClose }: BulkFailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const namesByReason = new Map<string, string[]>();
  for (const { name, error } of failures) {
    const reason = getErrorMessage(error);
    namesByReason.set(reason, [...(namesByReason.get(reason) ?? []), name]);
  }
  return (
    <Sheet
      title={t('bulk.failed', { count: failures.length })}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={onClose} className="flex-1" />}>
      {[...namesByReason].map(([reason, names]) => (
        <View key={reason} className="gap-2">
          <Notice tone="warning" message={reason} />
          <RowGroup>
            {names.map((name, index) => (
              <Row key={index} title={name} />
            ))}
          </RowGroup>
        </View>
      ))}
    </Sheet>
  );
}
