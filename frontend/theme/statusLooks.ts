import type { Flight } from '@gyd/domain/flights/flight';
import { type Phase, troubleOf } from '@gyd/domain/flights/phase';
import type { Tone } from './palettes';

/** Amber and red mean delay and cancellation, and nothing else. */
export const STATUS_LOOKS = {
  scheduled: { tone: 'grey', icon: 'time-outline' },
  checkin_open: { tone: 'blue', icon: 'briefcase' },
  boarding: { tone: 'green', icon: 'walk' },
  gate_closed: { tone: 'grey', icon: 'lock-closed' },
  departed: { tone: 'grey', icon: 'airplane' },
  delayed: { tone: 'amber', icon: 'time' },
  cancelled: { tone: 'red', icon: 'close-circle' },
  en_route: { tone: 'cyan', icon: 'airplane' },
  landed: { tone: 'green', icon: 'checkmark-circle' },
  arrived: { tone: 'green', icon: 'checkmark-done' },
  diverted: { tone: 'accent', icon: 'git-branch' },
  unknown: { tone: 'grey', icon: 'help-circle' },
  unconfirmed: { tone: 'grey', icon: 'help-circle' },
} as const satisfies Record<Phase, { tone: Tone; icon: string }>;

export function troubleTone(flight: Flight): 'amber' | 'red' | null {
  const trouble = troubleOf(flight);
  return trouble && STATUS_LOOKS[trouble].tone;
}
