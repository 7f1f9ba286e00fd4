import { i18n } from '@/i18n/i18n';

import type { Rejection } from '../engine/operations';

const WORDED_CODES = [
  'superseded',
  'check_cancelled',
  'check_finished',
  'event_closed',
  'event_not_found',
  'asset_not_found',
  'not_on_list',
  'forbidden',
] as const;

export function describeRejection({ code, message }: Rejection): string {
  const wordedCode = WORDED_CODES.find(candidate => candidate === code);
  return message ?? i18n.t(`sync:rejections.${wordedCode ?? 'invalid'}`);
}
