import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';

/** Replaces an admin's screen for a user who followed a link to it, or who has lost the role. */
export function AdminOnlyPage({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('company');
  return (
    <ScrollPage title={title}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('adminOnly.title')}
        message={t('adminOnly.message')}
      />
    </ScrollPage>
  );
}
