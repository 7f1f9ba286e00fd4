import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { askConfirmation } from '@/components/common/overlay.store';
import type { TagBatch } from '@/warehouse/hooks/useTagBatch';

interface AttemptNoticeProps {
  result: NonNullable<TagBatch['result']>;
  onTakeOver: (holderId: string) => void;
}

export function AttemptNotice({ result, onTakeOver }: AttemptNoticeProps): ReactElement {
  const { t } = useTranslation('hardware');
  const { code } = result.asset;
  switch (result.status) {
    case 'confirmed':
      return <Notice tone="success" message={t('tags.confirmed', { code })} />;
    case 'repeated':
      return <Notice tone="warning" message={t('tags.repeated')} />;
    case 'failed':
      return <Notice tone="danger" message={t(`tags.failures.${result.reason}`)} />;
    case 'conflict': {
      const { holder } = result;
      const confirmTakeOver = async (): Promise<void> => {
        const isConfirmed = await askConfirmation({
          title: t('tags.takeOver.title', { holderCode: holder.code }),
          message: t('tags.takeOver.message', { holderCode: holder.code, code }),
          confirmLabel: t('tags.takeOver.action'),
          isDestructive: true,
        });
        if (isConfirmed) {
          onTakeOver(holder.id);
        }
      };
      return (
        <Notice
          tone="warning"
          message={t('tags.conflict', { name: holder.name, holderCode: holder.code })}
          action={{ label: t('tags.takeOver.action'), onPress: confirmTakeOver }}
        />
      );
    }
  }
}
