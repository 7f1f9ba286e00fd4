import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useFormatter } from '@/i18n/useFormatter';

const BASE_PADDING = 14;
const INDENT = 16;
/** Deeper folders share one indent, so that their names keep some room. */
const MAX_INDENTED_DEPTH = 5;

interface FolderRowProps {
  name: string;
  assetCount?: number;
  depth?: number;
  isSelected?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

export function FolderRow({
  name,
  assetCount,
  depth = 0,
  isSelected,
  hasChevron,
  onPress,
}: FolderRowProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <Pressable
      role="button"
      // A browser reads the first of these, and a phone the second.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[46px] flex-row items-center gap-2.5 py-2 pr-3.5',
        isSelected ? 'bg-accent-tint' : 'hover:bg-track/50 active:bg-track'
      )}
      style={{ paddingLeft: BASE_PADDING + INDENT * Math.min(depth, MAX_INDENTED_DEPTH) }}>
      <Icon name={isSelected ? 'folder-open' : 'folder-outline'} color="accent-text" />
      <Text
        variant={isSelected || hasChevron ? 'row' : 'body'}
        numberOfLines={2}
        className="flex-1">
        {name}
      </Text>
      {assetCount !== undefined && (
        <Text variant="detail" color="muted">
          {formatNumber(assetCount)}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-forward" color="muted" />}
    </Pressable>
  );
}
