import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/lib/workspace';

import { createFormatter, type Formatter } from './createFormatter';

export function useFormatter(): Formatter {
  const { language } = useTranslation().i18n;
  const { company } = useWorkspace();
  return useMemo(() => createFormatter(language, company), [language, company]);
}
