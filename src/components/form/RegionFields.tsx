import { rawTimeZones } from '@vvo/tzdb';
import { data as currencies } from 'currency-codes';
import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import type { Option } from '@/components/list/OptionSheet';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

const TIME_ZONE_OPTIONS = rawTimeZones
  .map(zone => ({
    value: zone.name,
    label: zone.name.replace(/_/g, ' '),
    description: [zone.countryName, ...zone.mainCities].join(', '),
  }))
  .sort((first, second) => (first.label < second.label ? -1 : 1));

/** ISO 4217 also lists metals, bond units and test codes, under country names that start with "Zz". */
const CURRENCY_OPTIONS = currencies
  .filter(({ countries }) => !countries[0]?.startsWith('Zz'))
  .map(({ code, currency }) => ({
    value: code,
    label: code,
    description: currency,
  }));

export function TimeZoneField<Values extends FieldValues, Input>(
  props: FieldProps<Values, Input>
): ReactElement {
  return <ChosenFirstField {...props} options={TIME_ZONE_OPTIONS} />;
}

export function CurrencyField<Values extends FieldValues, Input>(
  props: FieldProps<Values, Input>
): ReactElement {
  return <ChosenFirstField {...props} options={CURRENCY_OPTIONS} />;
}

/** Lists the chosen option first, where it shows without scrolling. */
function ChosenFirstField<Values extends FieldValues, Input>({
  options,
  ...props
}: FieldProps<Values, Input> & { options: Option<string>[] }): ReactElement {
  const value = useWatch({ control: props.control, name: props.name });
  const chosenOptions = options.filter(option => option.value === value);
  const otherOptions = options.filter(option => option.value !== value);
  return <SelectField {...props} options={[...chosenOptions, ...otherOptions]} />;
}
