import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/Button';
import { Logo } from '@/components/common/Logo';
import type { LabeledAction } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useScreenTitle } from '@/navigation/useScreenTitle';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** Names the browser's tab. Defaults to `title`. */
  screenTitle?: string;
  /** The content of the card. */
  children: ReactNode;
  links?: LabeledAction[];
  /** Replaces the large logo with a back button. */
  onBack?: () => void;
}

/** The frame of the screens that come before a company is open. */
export function AuthLayout({
  title,
  subtitle,
  screenTitle = title,
  children,
  links = [],
  onBack,
}: AuthLayoutProps): ReactElement {
  useScreenTitle(screenTitle);
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-header"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              variant="header"
              label={t('actions.back')}
              onPress={onBack}
              className="absolute left-4 top-3.5 z-10"
            />
          )}
          <View className="w-full max-w-[440px] self-center px-4 py-6">
            <View className="items-center gap-1 pb-8">
              <Logo size={onBack ? 48 : 76} />
              <Text
                role="heading"
                aria-level={1}
                variant="figure"
                color="on-header"
                className="mt-3 text-center">
                {title}
              </Text>
              <Text color="on-header-muted" className="text-center">
                {subtitle}
              </Text>
            </View>
            <View className="gap-4 rounded-2xl border border-border bg-card p-5">{children}</View>
            <View className="items-center pt-5">
              {links.map(({ label, onPress }) => (
                <Pressable
                  key={label}
                  role="link"
                  onPress={() => onPress()}
                  className="min-h-11 justify-center active:opacity-70">
                  <Text variant="row" color="on-header-accent" className="text-center">
                    {label}
                  </Text>
                </Pressable>
              ))}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
