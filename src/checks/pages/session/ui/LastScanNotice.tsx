import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import type { LabeledAction } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { joinDetails } from '@/helpers/text';
import { type Tone, TONES } from '@/theme/tones';
import { useIsSingleColumn } from '@/theme/useIsSingleColumn';

import { describeReason, describeTag } from '../../../helpers/scanReasons';
import type { OpenCheckProps } from './OpenCheck';

interface LastScanNoticeProps extends OpenCheckProps {
  onShowUncounted: () => void;
}

interface ScanResult {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action?: LabeledAction;
}

/** Keeps one height at a normal text size, so that the list below does not move between scans. */
export function LastScanNotice(props: LastScanNoticeProps): ReactElement {
  const { tone, icon, title, detail, action } = useScanResult(props);
  const { color, tintClassName } = TONES[tone];
  const titleLineCount = useIsSingleColumn() ? 2 : 1;
  return (
    <View
      role={tone === 'warning' ? 'alert' : 'status'}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-2.5 rounded-xl px-3.5',
        tintClassName
      )}>
      <Icon name={icon} size={22} color={color} />
      <View className="flex-1 py-1.5">
        <Text variant="row" color={color} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color={color} numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-70">
          <Text variant="row" color={color}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

function useScanResult({ session, check, onShowUncounted }: LastScanNoticeProps): ScanResult {
  const { t } = useTranslation('checks');
  const { t: translateReport } = useTranslation('checkReports');
  if (session.lastScan === null) {
    return { tone: 'neutral', icon: 'scan-outline', title: t('lastScan.none') };
  }
  const { asset, key, tagValue, isDuplicate } = session.lastScan;
  const detail = asset
    ? joinDetails(asset.code, asset.name)
    : describeTag(tagValue, translateReport);
  const counted = check.tally.counted.get(key);
  const uncounted = check.tally.uncounted.get(key);

  if (counted) {
    const action = { label: t('lastScan.undo'), onPress: () => session.undoScan(counted) };
    return isDuplicate
      ? { tone: 'info', icon: 'checkmark-done', title: t('lastScan.duplicate'), detail, action }
      : {
          tone: 'success',
          icon: 'checkmark-circle',
          title: asset?.name ?? detail,
          detail: asset?.code,
          action,
        };
  }
  if (uncounted) {
    return {
      tone: 'warning',
      icon: 'warning-outline',
      title: describeReason(uncounted.outcome, translateReport),
      detail,
      action: { label: t('lastScan.review'), onPress: onShowUncounted },
    };
  }
  return { tone: 'neutral', icon: 'arrow-undo-outline', title: t('lastScan.notCounted'), detail };
}
