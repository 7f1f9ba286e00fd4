import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/States';
import { type Permission, usePermission } from '@/lib/workspace';

import { ScrollPage } from './Page';

/** Replaces a screen for a user who followed a link to it, or whose role has changed. */
export function ForbiddenPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollPage title={t('forbidden.pageTitle')}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('forbidden.title')}
        message={t('forbidden.message')}
      />
    </ScrollPage>
  );
}

/** Returns a screen that mounts `Screen` only while the user has `permission`. */
export function requirePermission<Props extends object>(
  permission: Permission,
  Screen: ComponentType<Props>
): ComponentType<Props> {
  return function RestrictedScreen(props: Props): ReactElement {
    return usePermission(permission) ? <Screen {...props} /> : <ForbiddenPage />;
  };
}
