import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chips';
import type { FieldProps } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { normalizeText } from '@/helpers/text';
import { useDebouncedValue } from '@/helpers/useDebouncedValue';
import { LIMITS } from '@/lib/api/generated/limits';
import { useModels } from '@/warehouse/hooks/useModels';

import { ModelPickerSheet } from './ModelPickerSheet';

const MAX_SUGGESTIONS = 8;

/** Holds a model's name. It suggests existing models, and any other name creates one on save. */
export function ModelNameField<Values extends FieldValues, Input>(
  props: FieldProps<Values, Input>
): ReactElement {
  const { t } = useTranslation('assets');
  const { field } = useController({ control: props.control, name: props.name });
  const [isPicking, setIsPicking] = useState(false);
  const search = useDebouncedValue<string>(field.value.trim());
  const models = useModels({ search }).data;
  const isExisting = models?.some(model => normalizeText(model.name) === normalizeText(search));
  const isNew = search !== '' && isExisting === false;
  const suggestions = (isNew && models ? models : [])
    .filter(model => model.active && model.bulk_quantity === null)
    .slice(0, MAX_SUGGESTIONS);
  return (
    <View className="gap-1">
      <TextField
        {...props}
        kind="name"
        placeholder={t('form.modelPlaceholder')}
        maxLength={LIMITS.Name.max}
        hint={isNew ? t('form.newModel') : undefined}
        trailing={
          <IconButton
            variant="plain"
            icon="chevron-down"
            label={t('models.choose')}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={false} onPress={() => field.onChange(name)} />
          ))}
        </ChipRow>
      )}
      {isPicking && (
        <ModelPickerSheet
          isBulk={false}
          onSelect={model => field.onChange(model.name)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
