import type { TFunction } from 'i18next';

import type { IconName } from '@/components/common/Icon';
import type { Outcome } from '@/sync/engine/model';
import type { Tone } from '@/theme/tones';

const REASON_STYLES = {
  not_on_list: { icon: 'cube-outline', tone: 'accent' },
  count_revoked: { icon: 'refresh-outline', tone: 'warning' },
  already_dispatched: { icon: 'checkmark-done-outline', tone: 'info' },
  at_other_event: { icon: 'flash-outline', tone: 'info' },
  in_maintenance: { icon: 'construct-outline', tone: 'warning' },
  in_warehouse: { icon: 'home-outline', tone: 'success' },
  lost: { icon: 'alert-circle-outline', tone: 'danger' },
  out_of_scope: { icon: 'folder-outline', tone: 'neutral' },
  unknown_tag: { icon: 'help', tone: 'danger' },
} satisfies Partial<Record<Outcome, { icon: IconName; tone: Tone }>>;

type Reason = keyof typeof REASON_STYLES;

/** Long enough to tell tags apart, and short enough for one line. */
const TAG_SUFFIX_LENGTH = 8;
const MAX_WHOLE_TAG_LENGTH = 20;

function toReason(outcome: Outcome): Reason {
  return outcome in REASON_STYLES ? (outcome as Reason) : 'not_on_list';
}

export function getReasonStyle(outcome: Outcome): { icon: IconName; tone: Tone } {
  return REASON_STYLES[toReason(outcome)];
}

/** Says why a scan was not counted. */
export function describeReason(outcome: Outcome, t: TFunction<'checkReports'>): string {
  return t(`reasons.${toReason(outcome)}`);
}

export function describeTag(tagValue: string, t: TFunction<'checkReports'>): string {
  return tagValue.length > MAX_WHOLE_TAG_LENGTH
    ? t('tagSuffix', { suffix: tagValue.slice(-TAG_SUFFIX_LENGTH) })
    : tagValue;
}
