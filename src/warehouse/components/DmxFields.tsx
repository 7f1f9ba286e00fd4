import type { ReactElement, ReactNode } from 'react';
import { type Control, type Path, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import type { DmxValues } from '@/warehouse/helpers/dmxSchema';

const NUMBER_FIELDS = ['footprint', 'universe', 'address'] as const;

interface DmxFieldsProps<Values extends { dmx: DmxValues }, Input> {
  control: Control<Values, unknown, Input>;
  label: string;
  /** Shown below the fields while the switch is on. */
  children?: ReactNode;
}

export function DmxFields<Values extends { dmx: DmxValues }, Input>({
  control,
  label,
  children,
}: DmxFieldsProps<Values, Input>): ReactElement {
  const { t } = useTranslation('assets');
  const getPath = (field: keyof DmxValues): Path<Values> => `dmx.${field}` as Path<Values>;
  const isEnabled = useWatch({ control, name: getPath('isEnabled') });
  return (
    <Card>
      <SwitchField control={control} name={getPath('isEnabled')} label={label} />
      {isEnabled ? (
        <View className="gap-3 px-3.5 pb-3.5">
          <FieldRow>
            {NUMBER_FIELDS.map(field => (
              <TextField
                key={field}
                control={control}
                name={getPath(field)}
                kind="integer"
                label={t(`dmx.${field}`)}
              />
            ))}
          </FieldRow>
          {children}
        </View>
      ) : null}
    </Card>
  );
}
