import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useAdapters } from '@/lib/ports/adapters';
import type { IndexedAsset } from '@/sync/engine/model';

import type { CheckSession } from '../../../hooks/useCheckSession';

/** Offers to count the contents of a case whose label was scanned. An RFID read sees for itself. */
export function CaseOffer({ session }: { session: CheckSession }): ReactElement | null {
  const { t } = useTranslation('checks');
  const { feedback } = useAdapters();
  const { lastScan, check } = session;
  if (!lastScan?.asset?.is_case || lastScan.source === 'rfid') {
    return null;
  }
  const { key: caseId, source } = lastScan;
  const isScanned = check?.tally.counted.has(caseId) || check?.tally.uncounted.has(caseId);
  const contents = isScanned ? session.listUncountedContents(caseId) : [];
  if (contents.length === 0) {
    return null;
  }
  return (
    <Card className="flex-row items-center gap-3 py-2 pl-3.5 pr-2">
      <Text variant="detail" color="muted" numberOfLines={3} className="flex-1">
        {summarizeContents(contents)}
      </Text>
      <Button
        size="small"
        className="max-w-[60%]"
        label={t('case.countAll', { count: contents.length })}
        onPress={() => {
          session.countContents(caseId, source);
          feedback.vibrate('counted');
        }}
      />
    </Card>
  );
}

function summarizeContents(contents: IndexedAsset[]): string {
  const countsByModel = new Map<string, number>();
  contents.forEach(({ model }) => countsByModel.set(model, (countsByModel.get(model) ?? 0) + 1));
  return [...countsByModel].map(([model, count]) => `${count} × ${model}`).join(', ');
}
