import type { Schema } from '@/lib/api/types';

export const CLIENT_KINDS = ['company', 'individual'] as const satisfies Schema<'ClientKind'>[];
