import { z } from 'zod';

import { choiceSchema, textSchema } from '@/components/form/fieldSchemas';
import { LIMITS } from '@/lib/api/generated/limits';
import type { DevicePort } from '@/lib/ports/device.port';

export const companySchema = z.object({
  name: textSchema(LIMITS.Name),
  time_zone: choiceSchema(),
  currency: choiceSchema(),
});

export function getCompanyDefaults(device: DevicePort): z.input<typeof companySchema> {
  return { name: '', time_zone: device.getTimeZone(), currency: device.getCurrency() ?? 'USD' };
}
