import type { Schema } from '@/lib/api/types';

export interface CrewClashes {
  /** How many of the assignees are on an overlapping event. */
  count: number;
  /** The names of those events, as one text. */
  events: string;
}

/** Returns `null` when none of `assignees` is on an event that overlaps the crew's. */
export function findClashes(
  crew: Schema<'EventCrew'>,
  assignees: { id: string }[]
): CrewClashes | null {
  const assignments = crew.overlapping_assignments.filter(assignment =>
    assignees.some(({ id }) => id === assignment.assignee_id)
  );
  if (assignments.length === 0) {
    return null;
  }
  return {
    count: new Set(assignments.map(assignment => assignment.assignee_id)).size,
    events: [...new Set(assignments.map(assignment => assignment.event_name))].join(', '),
  };
}
