import { z } from 'zod';

import { choiceSchema, textSchema } from '@/components/form/fieldSchemas';
import { addDays, getToday, toInstant, toWallClock, type WallClock } from '@/helpers/zonedTime';
import { i18n } from '@/i18n/i18n';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schema } from '@/lib/api/types';

const DEFAULT_START_TIME = '08:00';
const DEFAULT_END_TIME = '23:00';

export interface EventFormValues {
  name: string;
  client_id: string;
  venue: string;
  notes: string;
  start: WallClock;
  end: WallClock;
}

export function toEventFormValues(
  timeZone: string,
  event?: Schema<'Event'>,
  clientId: string = ''
): EventFormValues {
  const tomorrow = addDays(getToday(timeZone), 1);
  return {
    name: event?.name ?? '',
    client_id: event?.client_id ?? clientId,
    venue: event?.venue ?? '',
    notes: event?.notes ?? '',
    start: event
      ? toWallClock(event.start_at, timeZone)
      : { date: tomorrow, time: DEFAULT_START_TIME },
    end: event ? toWallClock(event.end_at, timeZone) : { date: tomorrow, time: DEFAULT_END_TIME },
  };
}

export function createEventSchema(
  timeZone: string,
  event?: Pick<Schema<'Event'>, 'start_at' | 'end_at'>
): z.ZodType<Schema<'EventInput'>, EventFormValues> {
  /** The form has no seconds, so an unchanged time keeps `storedInstant` exactly. */
  function resolveInstant(wallClock: WallClock, storedInstant: string | undefined): string {
    const stored = storedInstant && toWallClock(storedInstant, timeZone);
    const isUnchanged = stored && stored.date === wallClock.date && stored.time === wallClock.time;
    return isUnchanged ? storedInstant : toInstant(wallClock, timeZone);
  }

  const wallClockSchema = z.object({ date: choiceSchema(), time: choiceSchema() });
  return z
    .object({
      name: textSchema(LIMITS.Name),
      client_id: choiceSchema(),
      venue: textSchema(LIMITS.ShortText),
      notes: textSchema(LIMITS.LongText),
      start: wallClockSchema,
      end: wallClockSchema,
    })
    .transform(({ start, end, ...fields }) => ({
      ...fields,
      start_at: resolveInstant(start, event?.start_at),
      end_at: resolveInstant(end, event?.end_at),
    }))
    .refine(input => Date.parse(input.end_at) > Date.parse(input.start_at), {
      path: ['end', 'date'],
      error: () => i18n.t('events:form.endBeforeStart'),
    });
}
