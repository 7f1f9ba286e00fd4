import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { SaveError } from '@/components/form/SaveError';
import type { SaveState } from '@/components/form/useSaveForm';
import { useFormatter } from '@/i18n/useFormatter';
import type { QuoteControl } from '@/sales/quotes/quoteForm';

import { useQuoteAmounts } from './useQuoteAmounts';

interface QuoteFooterProps {
  form: SaveState & { control: QuoteControl };
  /** Shows Save in place of `buttons`. */
  needsSave: boolean;
  buttons: ButtonProps[];
}

export function QuoteFooter({ form, needsSave, buttons }: QuoteFooterProps): ReactElement {
  const { t } = useTranslation(['quotes', 'common']);
  const { formatMoney } = useFormatter();
  const { total } = useQuoteAmounts(form.control);
  const { errors } = useFormState({ control: form.control });
  // These fields have no input on the page that a failed save could scroll to.
  const priceError = errors.lines?.find?.(Boolean)?.unit_price;
  const errorMessage = (errors.client_id ?? priceError ?? errors.lines)?.message;
  const saveButton = {
    label: t('common:actions.save'),
    isBusy: form.isSaving,
    onPress: form.submit,
  };
  return (
    <View className="flex-1 gap-3">
      <SaveError form={form} />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow-[100]">
          <Text variant="caption" color="muted">
            {t('total')}
          </Text>
          <Text variant="title">{formatMoney(total)}</Text>
        </View>
        <View className="max-w-full grow flex-row gap-2">
          {(needsSave ? [saveButton] : buttons).map(button => (
            <Button key={button.label} {...button} className="min-w-24 shrink grow" />
          ))}
        </View>
      </View>
    </View>
  );
}
