import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Tile } from '@/components/common/Tile';
import { type Option, OptionSheet } from '@/components/list/OptionSheet';
import { useAdapters } from '@/lib/ports/adapters';
import { type Preferences, savePreferences, usePreferences } from '@/lib/preferences.store';

const THEMES = ['system', 'light', 'dark'] as const;

/** Each language is named in itself, so that its speakers find it from any other. */
const LANGUAGE_OPTIONS: Option<Preferences['language']>[] = [
  { value: 'en', label: 'English' },
  { value: 'pt-BR', label: 'Português (Brasil)' },
  { value: 'es', label: 'Español' },
];

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation('home');
  const { storage } = useAdapters();
  const preferences = usePreferences();
  return (
    <RowGroup>
      <OptionRow
        icon="moon-outline"
        title={t('more.theme')}
        options={THEMES.map(value => ({ value, label: t(`themes.${value}`) }))}
        value={preferences.theme}
        onSelect={theme => savePreferences(storage, { theme })}
      />
      <OptionRow
        icon="language-outline"
        title={t('more.language')}
        options={[{ value: 'system', label: t('themes.system') }, ...LANGUAGE_OPTIONS]}
        value={preferences.language}
        onSelect={language => savePreferences(storage, { language })}
      />
    </RowGroup>
  );
}

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

function OptionRow<Value extends string>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = sheetProps.options.find(option => option.value === sheetProps.value);
  return (
    <>
      <Row
        title={sheetProps.title}
        subtitle={selected?.label}
        leading={<Tile icon={icon} size={32} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
