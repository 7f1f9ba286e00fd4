import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, type MenuAction } from '@/components/common/ActionSheet';
import { Button, IconButton } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useIsDesk } from '@/theme/useIsDesk';
import { useIsWideDesk } from '@/theme/useIsWideDesk';

import type { Selection } from './useSelection';

/** More would wrap the strip in a language with longer labels. The rest are in its menu. */
const WIDE_BUTTON_COUNT = 3;

interface SelectionBarProps {
  selection: Selection;
  actions: MenuAction[];
  isDisabled: boolean;
}

/** The bulk actions: a strip on top of the table at a desk, and the page's footer on a phone. */
export function SelectionBar({ selection, actions, ...props }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const buttonCount = useIsWideDesk() ? WIDE_BUTTON_COUNT : 1;
  const buttonActions = actions.slice(0, buttonCount);
  const menuActions = actions.slice(buttonCount);
  const title = t('selection.count', { count: selection.ids.size });
  const isDisabled = props.isDisabled || selection.ids.size === 0;

  const menu = menuActions.length > 0 && (
    <>
      <IconButton
        variant={isDesk ? 'plain' : 'outline'}
        size={isDesk ? 'small' : 'large'}
        icon="ellipsis-horizontal"
        label={t('actions.more')}
        isDisabled={isDisabled}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet title={title} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
  if (!isDesk) {
    return (
      <>
        {buttonActions.map(({ isDestructive, ...action }) => (
          <Button
            {...action}
            key={action.label}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isDisabled}
            className="flex-1"
          />
        ))}
        {menu}
      </>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center bg-accent-tint pl-4">
      <Text role="status" variant="row" className="mr-auto">
        {title}
      </Text>
      {buttonActions.map(({ label, onPress }) => (
        <Button
          key={label}
          variant="link"
          size="small"
          label={label}
          isDisabled={isDisabled}
          onPress={onPress}
          className="px-3"
        />
      ))}
      {menu}
      <IconButton variant="plain" icon="close" label={t('selection.end')} onPress={selection.end} />
    </View>
  );
}
