import { STATUSES } from '@gyd/domain/flights/flight';
import { phaseOf } from '@gyd/domain/flights/phase';
import { CARD_COLORS, statusColor } from '@gyd/domain/glance/colors';
import { expect, test } from 'vitest';
import { flight } from '../../testing/flights';
import { dark } from '../theme/palettes';
import { STATUS_LOOKS } from '../theme/statusLooks';

test('cards have the colours of the dark theme', () => {
  expect(CARD_COLORS).toEqual({ background: dark.page, ink: dark.text, faint: dark.grey });
  for (const status of STATUSES) {
    const it = flight('J2 1', { direction: 'arr' }, { status });
    expect(statusColor(it)).toBe(dark[STATUS_LOOKS[phaseOf(it)].tone]);
  }
});
