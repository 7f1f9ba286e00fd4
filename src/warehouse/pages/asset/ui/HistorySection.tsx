import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { QueryContent } from '@/components/common/QueryContent';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Photo } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { type Tone, TONES } from '@/theme/tones';
import { getHistoryTitle, listHistoryDetails } from '@/warehouse/helpers/historyText';
import { useAssetHistory } from '@/warehouse/hooks/useAssets';

type HistoryEntry = Schema<'AssetHistoryEntry'>;

const MARKERS: Record<HistoryEntry['type'], { icon: IconName; tone: Tone }> = {
  created: { icon: 'add', tone: 'accent' },
  moved: { icon: 'swap-horizontal', tone: 'info' },
  dispatched: { icon: 'arrow-up', tone: 'info' },
  returned: { icon: 'arrow-down', tone: 'success' },
  maintenance_in: { icon: 'construct-outline', tone: 'warning' },
  maintenance_out: { icon: 'construct-outline', tone: 'success' },
  tag_written: { icon: 'radio-outline', tone: 'neutral' },
  lost: { icon: 'help', tone: 'danger' },
  found: { icon: 'checkmark', tone: 'success' },
  packed: { icon: 'briefcase-outline', tone: 'accent' },
  unpacked: { icon: 'briefcase-outline', tone: 'neutral' },
  edited: { icon: 'create-outline', tone: 'neutral' },
  deleted: { icon: 'trash-outline', tone: 'danger' },
};

export function HistorySection({ assetId }: { assetId: string }): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const query = useAssetHistory(assetId);
  return (
    <Section title={t('history.title')}>
      <QueryContent isCompact query={query}>
        {entries => (
          <Card className="px-3.5 pt-3.5">
            {entries.map((entry, index) => (
              <TimelineEntry key={entry.id} entry={entry} isLast={index === entries.length - 1} />
            ))}
          </Card>
        )}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="outline"
          size="small"
          label={t('common:actions.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}

function TimelineEntry({ entry, isLast }: { entry: HistoryEntry; isLast: boolean }): ReactElement {
  const { t } = useTranslation('assets');
  const { formatDateTime } = useFormatter();
  const { icon, tone } = MARKERS[entry.type];
  const { color, tintClassName } = TONES[entry.is_superseded ? 'neutral' : tone];
  const title = getHistoryTitle(t, entry);
  const source =
    entry.type !== 'tag_written' && entry.source && t(`history.sources.${entry.source}`);
  const lines = [
    joinDetails(formatDateTime(entry.at), entry.user_name, source),
    ...listHistoryDetails(t, entry),
  ];
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          className={clsx(
            'h-[30px] w-[30px] items-center justify-center rounded-full',
            tintClassName
          )}>
          <Icon name={icon} size={16} color={color} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 gap-0.5 pb-3.5">
        <Text variant="row" color={entry.is_superseded ? 'muted' : 'foreground'}>
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {lines.join('\n')}
        </Text>
        {entry.photo_url ? <Photo photoUrl={entry.photo_url} label={title} /> : null}
      </View>
    </View>
  );
}
