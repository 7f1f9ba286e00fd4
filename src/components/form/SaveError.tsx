import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { hasErrorCode, isUnreachable } from '@/lib/api/ApiError';

import type { SaveState } from './useSaveForm';

export function SaveError({
  form: { saveError, submit },
}: {
  form: SaveState;
}): ReactElement | null {
  const { t } = useTranslation();
  if (saveError === null) {
    return null;
  }
  if (hasErrorCode(saveError, 'edit_conflict')) {
    return <Notice tone="warning" message={t('form.conflict')} />;
  }
  const retry = isUnreachable(saveError)
    ? { label: t('actions.retry'), onPress: submit }
    : undefined;
  return <Notice tone="danger" message={getErrorMessage(saveError)} action={retry} />;
}
