import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PortalRow } from '@/company/components/PortalRow';
import {
  type Portal,
  type PortalCredential,
  useAttachPortal,
  useDeletePortal,
  usePortals,
  useReplaceCredential,
  useRevokeCredential,
} from '@/company/hooks/usePortals';
import { ActionSheet, type MenuAction } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { askConfirmation } from '@/components/common/overlay.store';
import { EmptyState } from '@/components/common/States';
import { useDeleteAction } from '@/components/common/useDeleteAction';
import { Page } from '@/components/layout/Page';
import { QueryList } from '@/components/list/QueryList';

import { CredentialSheet } from './ui/CredentialSheet';
import { PortalFormSheet } from './ui/PortalFormSheet';

type OpenSheet =
  | { type: 'actions'; portal: Portal }
  | { type: 'form'; portalId?: string }
  | { type: 'credential'; credential: PortalCredential };

export function PortalsPage(): ReactElement {
  const { t } = useTranslation('portals');
  const query = usePortals();
  const attachment = useAttachPortal();
  const replacement = useReplaceCredential();
  const revocation = useRevokeCredential();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const deleteAction = useDeleteAction(useDeletePortal(), {
    record: sheet?.type === 'actions' ? sheet.portal : undefined,
    label: t('delete.action'),
    message: t('delete.message'),
    onDeleted: closeSheet,
  });
  const openForm = (): void => setSheet({ type: 'form' });
  const showCredential = (credential: PortalCredential | null): void =>
    setSheet(credential && { type: 'credential', credential });

  function listActions({ id, name, check_id, has_credential }: Portal): (MenuAction | false)[] {
    const confirmAction = (action: 'replace' | 'revoke'): Promise<boolean> =>
      askConfirmation({
        title: t(`${action}.title`, { name }),
        message: t(`${action}.message`),
        confirmLabel: t(`${action}.action`),
        isDestructive: true,
      });
    return [
      {
        icon: 'create-outline',
        label: t('rename'),
        onPress: () => setSheet({ type: 'form', portalId: id }),
      },
      check_id !== null && {
        icon: 'unlink-outline',
        label: t('detach'),
        onPress: () => attachment.mutate({ id, checkId: null }),
      },
      {
        icon: 'key-outline',
        label: t('replace.action'),
        onPress: async () =>
          (!has_credential || (await confirmAction('replace'))) &&
          replacement.mutate(id, { onSuccess: showCredential }),
      },
      has_credential && {
        icon: 'ban-outline',
        label: t('revoke.action'),
        isDestructive: true,
        onPress: async () => (await confirmAction('revoke')) && revocation.mutate(id),
      },
      deleteAction,
    ];
  }

  return (
    <Page
      isNarrow
      title={t('title')}
      actions={[{ icon: 'add', label: t('new'), isPrimary: true, onPress: openForm }]}>
      <QueryList
        query={query}
        renderRow={portal => (
          <PortalRow portal={portal} onPress={() => setSheet({ type: 'actions', portal })} />
        )}
        empty={
          <EmptyState icon="radio-outline" title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('empty.create')} onPress={openForm} />
          </EmptyState>
        }
      />
      {sheet?.type === 'actions' && (
        <ActionSheet
          title={sheet.portal.name}
          actions={listActions(sheet.portal)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'form' && (
        <PortalFormSheet
          portal={query.data?.find(portal => portal.id === sheet.portalId)}
          onSaved={showCredential}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'credential' && (
        <CredentialSheet credential={sheet.credential} onClose={closeSheet} />
      )}
    </Page>
  );
}
