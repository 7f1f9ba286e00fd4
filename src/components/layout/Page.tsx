import { useIsFocused, useRoute } from '@react-navigation/native';
import { clsx } from 'clsx';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/components/common/useRefreshControl';
import { useScreenTitle } from '@/navigation/useScreenTitle';
import { useIsDesk } from '@/theme/useIsDesk';

import { isTab } from './destinations';
import { Header, type HeaderProps } from './Header';
import { TabBar } from './TabBar';

/** What every page shows under its header: the offline banner. */
export const PageBannerContext = createContext<ReactNode>(null);

export interface PageProps extends HeaderProps {
  children: ReactNode;
  /** The bottom bar, which holds the screen's main action. Its children are laid out in a row. */
  footer?: ReactNode;
  /** Limits the width at a desk, for forms and details. */
  isNarrow?: boolean;
}

/** The frame of every screen. Its content fills the remaining space and scrolls itself. */
export function Page({ children, footer, isNarrow, ...headerProps }: PageProps): ReactElement {
  useScreenTitle(headerProps.title);
  const isDesk = useIsDesk();
  const routeName = useRoute().name;
  const isFocused = useIsFocused();
  const banner = useContext(PageBannerContext);
  const bottomInset = useSafeAreaInsets().bottom;
  const hasTabBar = !isDesk && (routeName === 'Home' || isTab(routeName));
  const widthClassName = clsx(
    'w-full self-center',
    isDesk && 'px-3',
    isDesk && isNarrow && 'max-w-[800px]'
  );
  return (
    <View role="main" className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View className={widthClassName}>
          <Header {...headerProps} />
        </View>
        {isFocused && banner}
        <View className={clsx('flex-1', widthClassName)}>{children}</View>
        <View
          className={clsx(footer && 'border-t border-border bg-card')}
          style={!hasTabBar && { paddingBottom: bottomInset }}>
          {footer ? (
            <View className={widthClassName}>
              <View
                className={clsx(
                  'flex-row items-center gap-2 px-4 pt-3',
                  hasTabBar ? 'pb-9' : 'pb-3'
                )}>
                {footer}
              </View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      {hasTabBar && <TabBar />}
    </View>
  );
}

interface ScrollPageProps extends PageProps {
  onRefresh?: () => unknown;
}

/** A page whose children scroll in one column, inside the page margin. */
export function ScrollPage({
  children,
  onRefresh,
  isNarrow = true,
  ...pageProps
}: ScrollPageProps): ReactElement {
  return (
    <Page {...pageProps} isNarrow={isNarrow}>
      <ScrollView
        tabIndex={0}
        refreshControl={useRefreshControl(onRefresh)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}>
        <View className="grow gap-3 p-4 pb-10">{children}</View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
