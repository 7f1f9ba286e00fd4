import { rawTimeZones } from '@vvo/tzdb';
import { data as currencies } from 'currency-codes';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

const TIME_ZONE_OPTIONS = rawTimeZones.map(zone => ({
  value: zone.name,
  label: zone.name.replace(/_/g, ' '),
  description: [zone.countryName, ...zone.mainCities].join(', '),
}));

const CURRENCY_OPTIONS = currencies.map(({ code, currency }) => ({
  value: code,
  label: code,
  description: currency,
}));

export function TimeZoneField<Values extends FieldValues, Input>(
  props: FieldProps<Values, Input>
): ReactElement {
  return <SelectField {...props} options={TIME_ZONE_OPTIONS} />;
}

export function CurrencyField<Values extends FieldValues, Input>(
  props: FieldProps<Values, Input>
): ReactElement {
  return <SelectField {...props} options={CURRENCY_OPTIONS} />;
}
