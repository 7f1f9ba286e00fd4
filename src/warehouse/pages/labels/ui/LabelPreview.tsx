import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgAst } from 'react-native-svg';

import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import {
  drawLabel,
  type LabelContent,
  LAYOUT_SIZES,
  type LayoutName,
} from '@/lib/printing/layouts/layouts';
import { parseSvg } from '@/lib/printing/parseSvg';
import type { IndexedAsset } from '@/sync/engine/model';

/** Each layout is as large as fits a phone, while the three keep their order of size. */
const PREVIEW_WIDTHS: Record<LayoutName, number> = { A: 240, B: 300, C: 230 };
const FILL = { width: '100%', height: '100%' };

interface LabelPreviewProps {
  layout: LayoutName;
  assets: IndexedAsset[];
  createLabel: (asset: IndexedAsset) => LabelContent;
}

export function LabelPreview({ layout, assets, createLabel }: LabelPreviewProps): ReactElement {
  const { t } = useTranslation('labels');
  const [requestedIndex, setIndex] = useState(0);
  const index = Math.min(requestedIndex, assets.length - 1);
  const asset = assets[index];
  const size = LAYOUT_SIZES[layout];
  return (
    <Card>
      <View className="min-h-[240px] items-center justify-center bg-track p-4">
        {asset && (
          <View
            accessible
            role="img"
            aria-label={t('preview.label', { code: asset.code })}
            className="w-full overflow-hidden rounded-lg border border-input-border bg-paper"
            style={{ maxWidth: PREVIEW_WIDTHS[layout], aspectRatio: size.widthMm / size.heightMm }}>
            <SvgAst ast={parseSvg(drawLabel(layout, createLabel(asset)).markup)} override={FILL} />
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-1 py-2 pl-3.5 pr-1">
        <View className="flex-1 gap-0.5">
          <Text variant="row">{t('size', { ...size })}</Text>
          <Text variant="detail" color="muted">
            {t(`layoutHints.${layout}`)}
          </Text>
        </View>
        {assets.length > 1 && (
          <>
            <IconButton
              variant="plain"
              icon="chevron-back"
              label={t('preview.previous')}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="label" color="muted">{`${index + 1} / ${assets.length}`}</Text>
            <IconButton
              variant="plain"
              icon="chevron-forward"
              label={t('preview.next')}
              isDisabled={index === assets.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )}
      </View>
    </Card>
  );
}
