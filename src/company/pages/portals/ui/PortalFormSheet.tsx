import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type Portal, type PortalCredential, useSavePortal } from '@/company/hooks/usePortals';
import { textSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSaveForm } from '@/components/form/useSaveForm';
import { LIMITS } from '@/lib/api/generated/limits';

const schema = z.object({ name: textSchema(LIMITS.Name) });

interface PortalFormSheetProps {
  /** Absent for a new portal. */
  portal: Portal | undefined;
  /** Receives the credential of a new portal. */
  onSaved: (credential: PortalCredential | null) => void;
  onClose: () => void;
}

export function PortalFormSheet({ portal, onSaved, onClose }: PortalFormSheetProps): ReactElement {
  const { t } = useTranslation('portals');
  const form = useSaveForm({
    schema,
    initialValues: { name: portal?.name ?? '' },
    revision: portal?.revision,
    save: useSavePortal(portal?.id),
    onSaved,
  });
  return (
    <FormSheet title={t(portal ? 'rename' : 'new')} form={form} onClose={onClose}>
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
