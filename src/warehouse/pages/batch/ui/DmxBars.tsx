import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { Text } from '@/components/common/Text';
import {
  CHANNELS_PER_UNIVERSE,
  type DmxPatch,
  formatChannelRange,
  groupByUniverse,
} from '@/warehouse/helpers/dmx';

const MAX_UNIVERSES = 6;
/** A narrower fixture has no room for its channel range. */
const MIN_LABELED_FOOTPRINT = 120;

function toPercentage(channelCount: number): DimensionValue {
  return `${(100 * channelCount) / CHANNELS_PER_UNIVERSE}%`;
}

/** One bar for each universe, with the channels that each fixture takes. */
export function DmxBars({ patches }: { patches: DmxPatch[] }): ReactElement {
  const { t } = useTranslation('assets');
  const groups = groupByUniverse(patches);
  return (
    <View className="gap-2">
      {groups.slice(0, MAX_UNIVERSES).map(group => (
        <View
          key={group.universe}
          accessible
          role="img"
          aria-label={t('dmx.barLabel', { universe: group.universe, count: group.patches.length })}
          className="flex-row items-center gap-2">
          <Text variant="detail" color="muted" className="min-w-7">
            {t('dmx.universeShort', { universe: group.universe })}
          </Text>
          <View className="h-6 flex-1 overflow-hidden rounded-md bg-track">
            {group.patches.map((patch, index) => (
              <View
                key={patch.address}
                className={clsx(
                  'absolute h-full items-center justify-center',
                  index % 2 === 0 ? 'bg-primary' : 'bg-primary/80'
                )}
                style={{
                  left: toPercentage(patch.address - 1),
                  width: toPercentage(patch.footprint),
                }}>
                {patch.footprint >= MIN_LABELED_FOOTPRINT && (
                  <Text
                    variant="pill"
                    color="on-primary"
                    numberOfLines={1}
                    allowFontScaling={false}>
                    {formatChannelRange(patch)}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </View>
      ))}
      {groups.length > MAX_UNIVERSES && (
        <Text variant="detail" color="muted">
          {t('dmx.moreUniverses', { count: groups.length - MAX_UNIVERSES })}
        </Text>
      )}
    </View>
  );
}
