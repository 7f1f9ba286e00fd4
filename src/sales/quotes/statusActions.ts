/** The statuses that a user sets directly. Approving is an action of its own. */
export const STATUS_ACTIONS = [
  { status: 'sent', icon: 'paper-plane-outline' },
  { status: 'draft', icon: 'create-outline' },
  { status: 'lost', icon: 'close-circle-outline' },
] as const;
