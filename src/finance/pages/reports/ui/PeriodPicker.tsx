import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { RowGroup } from '@/components/common/Card';
import { Chip } from '@/components/common/Chips';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { choiceSchema } from '@/components/form/fieldSchemas';
import { FormSheet } from '@/components/form/FormSheet';
import { useSaveForm } from '@/components/form/useSaveForm';
import {
  getPresetPeriod,
  type Period,
  PERIOD_PRESETS,
  type PeriodPreset,
} from '@/components/period/periods';
import { useFormatter } from '@/i18n/useFormatter';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, getToday } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const preset = PERIOD_PRESETS.find(name => {
    const { start_date, end_date } = getPresetPeriod(name, getToday());
    return start_date === period.start_date && end_date === period.end_date;
  });
  return (
    <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <Chip
        isSelected
        icon="chevron-down"
        label={t(`period.${preset ?? 'custom'}`)}
        onPress={() => setIsOpen(true)}
      />
      <Text variant="detail" color="muted">
        {[period.start_date, period.end_date]
          .map(date => formatDate(date, { dateStyle: 'medium' }))
          .join(' – ')}
      </Text>
      {isOpen && (
        <PeriodSheet
          period={period}
          preset={preset}
          onChange={nextPeriod => {
            setIsOpen(false);
            onChange(nextPeriod);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

interface PeriodSheetProps extends PeriodPickerProps {
  preset: PeriodPreset | undefined;
  onClose: () => void;
}

function PeriodSheet({ period, preset, onChange, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const { getToday } = useFormatter();
  const form = useSaveForm({
    schema: z
      .object({ start_date: choiceSchema(), end_date: choiceSchema() })
      .refine(dates => dates.start_date <= dates.end_date, {
        path: ['end_date'],
        error: t('period.endBeforeStart'),
      }),
    initialValues: period,
    save: async dates => dates,
    onSaved: onChange,
  });
  return (
    <FormSheet
      title={t('period.title')}
      form={form}
      submitLabel={t('period.apply')}
      onClose={onClose}>
      <RowGroup>
        {PERIOD_PRESETS.map(name => (
          <Row
            key={name}
            title={t(`period.${name}`)}
            trailing={name === preset ? <Icon name="checkmark" color="accent-text" /> : null}
            onPress={() => onChange(getPresetPeriod(name, getToday()))}
          />
        ))}
      </RowGroup>
      <Section title={t('period.custom')}>
        <FieldRow>
          <DateField control={form.control} name="start_date" label={t('period.from')} />
          <DateField control={form.control} name="end_date" label={t('period.to')} />
        </FieldRow>
      </Section>
    </FormSheet>
  );
}
