import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { i18n } from '@/i18n/i18n';

import { Button } from './Button';
import { showToast } from './overlay.store';

export function callPhoneNumber(phone: string): void {
  openLink(`tel:${phone.replace(/[^\d+]/g, '')}`);
}

export function ContactButtons({
  phone,
  email,
}: {
  phone: string;
  email: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!phone && !email) {
    return null;
  }
  return (
    <View className="flex-row gap-2">
      {phone ? (
        <Button
          variant="outline"
          icon="call-outline"
          label={t('contact.call')}
          onPress={() => callPhoneNumber(phone)}
          className="flex-1"
        />
      ) : null}
      {email ? (
        <Button
          variant="outline"
          icon="mail-outline"
          label={t('contact.mail')}
          onPress={() => openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
          className="flex-1"
        />
      ) : null}
    </View>
  );
}

function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('contact.noApp'), 'warning'));
}
