import { useNavigation, useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet, type MenuAction } from '@/components/common/ActionSheet';
import { Button, IconButton } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';
import type { Palette } from '@/theme/palette';
import { PaletteScope, usePalette } from '@/theme/PaletteScope';
import { useIsCompact } from '@/theme/useIsCompact';
import { useIsDesk } from '@/theme/useIsDesk';

import { isDestination, isTab } from './destinations';
import { useOpenDestination } from './useOpenDestination';

export interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons on a phone and labelled buttons at a desk. `false` entries are skipped. */
  actions?: (HeaderAction | false)[];
  /** Opened by a "More actions" button. `false` entries are skipped. */
  menu?: (MenuAction | false)[];
  /** Beside the title, such as a count or avatars. */
  headerAside?: ReactNode;
  /** Below the title, such as a search field or a progress bar. */
  headerContent?: ReactNode;
  /** Shows a close button in place of Back, for forms and reports. */
  isClosable?: boolean;
}

export function Header(props: HeaderProps): ReactElement {
  const {
    title,
    subtitle,
    actions = [],
    menu = [],
    headerAside,
    headerContent,
    isClosable,
  } = props;
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const availableActions = actions.filter(action => action !== false);
  const overflowActions =
    isCompact && menu.some(Boolean) ? availableActions.filter(action => !action.isPrimary) : [];
  const buttonActions = availableActions.filter(action => !overflowActions.includes(action));
  const phoneTitleVariant = isCompact ? 'section' : 'title';
  return (
    <PaletteScope
      palette={useHeaderPalette(isDesk)}
      className="bg-header"
      style={{ paddingTop: insets.top }}>
      <View className={clsx('gap-3 px-4', isDesk ? 'pb-1 pt-6' : 'py-3.5')}>
        <View className="min-h-11 flex-row items-center gap-2">
          <LeadingControl isClosable={isClosable} isDesk={isDesk} />
          <View className="flex-1">
            <Text
              role="heading"
              aria-level={1}
              variant={isDesk ? 'figure' : phoneTitleVariant}
              color="on-header"
              numberOfLines={isDesk ? 1 : 2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" color="on-header-muted" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {headerAside}
          {buttonActions.map(action => (
            <ActionButton key={action.label} action={action} isDesk={isDesk} />
          ))}
          {menu.some(Boolean) && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('actions.more')}
              variant={isDesk ? 'outline' : 'header'}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </View>
        {headerContent}
      </View>
      {isMenuOpen && (
        <ActionSheet
          title={title}
          actions={[...overflowActions, ...menu]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </PaletteScope>
  );
}

/** At desk width the sidebar carries the brand colour, and the header takes the page's colours. */
function useHeaderPalette(isDesk: boolean): Palette {
  const palette = usePalette();
  return useMemo(() => {
    const pageColors = {
      header: palette.background,
      'on-header': palette.foreground,
      'on-header-muted': palette.muted,
      'on-header-accent': palette['accent-text'],
    };
    return isDesk ? { ...palette, ...pageColors } : palette;
  }, [palette, isDesk]);
}

function LeadingControl({
  isClosable,
  isDesk,
}: {
  isClosable?: boolean;
  isDesk: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDestination = useOpenDestination();
  const routeName = useRoute().name;
  if (isDesk && isDestination(routeName)) {
    return null;
  }
  if (routeName === 'Home') {
    return (
      <View className="mr-1">
        <Logo size={44} />
      </View>
    );
  }
  const control = isTab(routeName)
    ? ({
        icon: 'home-outline',
        label: t('destinations.Home'),
        onPress: () => openDestination('Home'),
      } as const)
    : ({
        icon: isClosable ? 'close' : 'chevron-back',
        label: t(isClosable ? 'actions.close' : 'actions.back'),
        onPress: navigation.goBack,
      } as const);
  return <IconButton {...control} variant={isDesk ? 'outline' : 'header'} className="mr-1" />;
}

function ActionButton({
  action: { isPrimary, ...action },
  isDesk,
}: {
  action: HeaderAction;
  isDesk: boolean;
}): ReactElement {
  return isDesk ? (
    <Button {...action} size="small" variant={isPrimary ? 'primary' : 'outline'} />
  ) : (
    <IconButton {...action} variant={isPrimary ? 'accent' : 'header'} />
  );
}
