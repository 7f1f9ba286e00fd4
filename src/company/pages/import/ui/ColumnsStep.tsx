import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportPreview, Upload } from '@/company/hooks/useImport';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Chip } from '@/components/common/Chips';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { OptionSheet } from '@/components/list/OptionSheet';
import type { Schema } from '@/lib/api/types';

import { StepPage } from './StepPage';

/** The empty string stands for a column that is not imported, as it does in the request. */
type FieldChoice = Schema<'ImportField'> | '';

interface ColumnsStepProps {
  upload: Upload;
  preview: ImportPreview;
  onChangeSheet: (sheet: string) => void;
  onPickFile: () => void;
  /** `changedMapping` is absent when the user kept the mapping of `preview`. */
  onConfirm: (changedMapping?: string) => void;
}

export function ColumnsStep(props: ColumnsStepProps): ReactElement {
  const { upload, preview, onChangeSheet, onPickFile, onConfirm } = props;
  const { t } = useTranslation(['transfer', 'common']);
  const columns = preview.column_mapping;
  const previewFields = columns.map((column): FieldChoice => column.field ?? '');
  const [fields, setFields] = useState(previewFields);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const options: { value: FieldChoice; label: string }[] = [
    { value: '', label: t('import.columns.skipped') },
    ...preview.fields.map(({ field, label }) => ({ value: field, label })),
  ];
  const getLabel = (field?: FieldChoice): string =>
    options.find(option => option.value === field)?.label ?? '';

  function assignField(columnIndex: number, field: FieldChoice): void {
    const freedFields = fields.map(current => (current === field ? '' : current));
    setFields(freedFields.map((current, index) => (index === columnIndex ? field : current)));
  }

  function confirm(): void {
    const mapping = fields.join(',');
    onConfirm(mapping === previewFields.join(',') ? undefined : mapping);
  }

  return (
    <StepPage
      step="columns"
      kind={upload.kind}
      fileName={upload.fileName}
      footer={<Button className="flex-1" label={t('common:actions.continue')} onPress={confirm} />}>
      {preview.sheet_names.length > 1 && (
        <Section title={t('import.columns.sheet')}>
          <Text variant="detail" color="muted">
            {t('import.columns.sheetHint')}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {preview.sheet_names.map(name => (
              <Chip
                key={name}
                label={name}
                isSelected={name === preview.sheet}
                onPress={() => onChangeSheet(name)}
              />
            ))}
          </View>
        </Section>
      )}
      <Section
        title={t('import.columns.title')}
        summary={t('import.columns.rowCount', { count: preview.row_count })}>
        <Text variant="detail" color="muted">
          {t('import.columns.hint', { row: preview.header_row })}
        </Text>
        <RowGroup>
          {columns.map((column, index) => (
            <Row
              key={index}
              title={column.header}
              subtitle={column.sample}
              trailing={
                <View className="max-w-[55%] flex-row items-center gap-1.5">
                  <Pill
                    label={getLabel(fields[index])}
                    tone={fields[index] ? 'accent' : 'neutral'}
                  />
                  <Icon name="chevron-down" size={16} color="muted" />
                </View>
              }
              onPress={() => setOpenIndex(index)}
            />
          ))}
        </RowGroup>
      </Section>
      <Button variant="link" label={t('import.file.pickAnother')} onPress={onPickFile} />
      {openIndex !== null && (
        <OptionSheet
          title={t('import.columns.choose', { header: columns[openIndex]?.header })}
          options={options}
          value={fields[openIndex]}
          onSelect={field => assignField(openIndex, field)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </StepPage>
  );
}
