import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { PhotoTile } from '@/components/photos/Photo';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Tone } from '@/theme/tones';

import { describeReportItem, type ReportItem, type ReportSection } from '../../../helpers/report';
import { describeTag } from '../../../helpers/scanReasons';

const SECTION_STYLES: Record<ReportSection, { icon: IconName; tone: Tone }> = {
  missing: { icon: 'cube-outline', tone: 'danger' },
  moved: { icon: 'swap-horizontal', tone: 'info' },
  damaged: { icon: 'construct-outline', tone: 'warning' },
  superseded: { icon: 'alert-circle-outline', tone: 'warning' },
  late: { icon: 'time-outline', tone: 'info' },
  found: { icon: 'search-outline', tone: 'success' },
  returned_from_event: { icon: 'arrow-down-circle-outline', tone: 'success' },
  uncounted: { icon: 'remove-circle-outline', tone: 'neutral' },
  unknown_tag: { icon: 'help', tone: 'danger' },
  checked: { icon: 'checkmark', tone: 'success' },
};

interface ReportRowProps {
  item: ReportItem;
  trailing?: ReactNode;
  action?: ReactNode;
  onPress?: () => void;
}

export function ReportRow({ item, ...rowProps }: ReportRowProps): ReactElement {
  const { t } = useTranslation('checkReports');
  const formatter = useFormatter();
  const damagePhotoUrl = item.section === 'damaged' ? item.damage_photo_url : null;
  return (
    <Row
      {...rowProps}
      title={item.name ?? describeTag(item.tag_value ?? '', t)}
      subtitle={joinDetails(
        item.code,
        describeReportItem(item, t, formatter),
        damagePhotoUrl && t('item.hasPhoto')
      )}
      leading={
        <PhotoTile photoUrl={damagePhotoUrl ?? item.photo_url} {...SECTION_STYLES[item.section]} />
      }
    />
  );
}
