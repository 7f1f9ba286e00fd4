import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/common/overlay.store';
import { useAdapters } from '@/lib/ports/adapters';

/** Returns a function that opens the share sheet with a text, or copies it where there is none. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation('company');
  const { documents } = useAdapters();
  const { mutate } = useMutation({
    mutationFn: (text: string) => documents.shareText(text),
    onSuccess: result => result === 'copied' && showToast(t('sharing.copied')),
    onError: () => showToast(t('sharing.failed'), 'warning'),
    meta: { handlesError: true },
  });
  return text => mutate(text);
}
