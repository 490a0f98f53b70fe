import { describe, expect, it } from 'vitest';
import { aMovement, india, iso } from '../test';
import type { TerminalMovement } from '../wire';
import { isOnBoard, isOverdue, minutesLate, movementTime, standingOf } from '.';

const dueAtSix = (overrides: Partial<TerminalMovement> = {}) =>
  aMovement('12760', '18:00', overrides);

const late = dueAtSix({ expected: iso('18:40'), status: 'LATE' });

describe('a terminal board', () => {
  it('goes by the expected time, or the scheduled one with no report', () => {
    expect(movementTime(late)).toBe(india('18:40'));
    expect(movementTime(dueAtSix())).toBe(india('18:00'));
  });

  it.each([
    ['2027-01-12 17:59:59', false],
    ['2027-01-12 18:00', true],
    ['18:30', true],
    ['18:30:01', false],
  ])('at %s lists the unreported 18:00: %s', (time, isListed) => {
    expect(isOnBoard(dueAtSix(), india(time))).toBe(isListed);
  });

  it('lists a train that is a day late', () => {
    const dayLate = { ...late, expected: iso('2027-01-14 19:00') };

    expect(isOnBoard(dayLate, india('2027-01-14 18:00'))).toBe(true);
  });

  it('drops a train 30 minutes after it left', () => {
    const gone = dueAtSix({ expected: iso('18:40'), status: 'DEPARTED' });

    expect(isOnBoard(gone, india('19:10'))).toBe(true);
    expect(isOnBoard(gone, india('19:10:01'))).toBe(false);
  });

  it.each(['LATE', 'CANCELLED'] as const)(
    'keeps a %s train that riders were waiting for until 3 h past its time',
    (status) => {
      expect(isOnBoard({ ...late, status }, india('21:40'))).toBe(true);
      expect(isOnBoard({ ...late, status }, india('21:40:01'))).toBe(false);
    },
  );
});

describe('"No recent report"', () => {
  it('is said of a reported train 5 minutes past its expected time', () => {
    expect(isOverdue(late, india('18:45'))).toBe(false);
    expect(isOverdue(late, india('18:45:01'))).toBe(true);
  });

  it('is not said of a train that nobody has reported on', () => {
    expect(isOverdue(dueAtSix(), india('18:20'))).toBe(false);
  });

  it.each(['ARRIVED', 'DEPARTED', 'CANCELLED'] as const)(
    'is not said of a train that is %s',
    (status) => {
      expect(isOverdue({ ...late, status }, india('19:00'))).toBe(false);
    },
  );
});

describe("a row's standing", () => {
  it.each([
    [{}, 'scheduled'],
    [{ status: 'CANCELLED' }, 'cancelled'],
    [{ expected: iso('18:00:59') }, 'onTime'],
    [{ expected: iso('17:58') }, 'early'],
    [{ expected: iso('18:01'), status: 'LATE' }, 'late'],
    [{ expected: iso('17:40') }, 'overdue'],
    [{ expected: iso('17:40'), status: 'ARRIVED' }, 'arrived'],
  ] as const)('with %j is %s', (overrides, standing) => {
    expect(standingOf(dueAtSix(overrides), india('17:50'))).toBe(standing);
  });

  it('counts a delay across midnight', () => {
    const times = {
      scheduled: iso('23:55'),
      expected: iso('2027-01-14 00:08'),
    };

    expect(minutesLate(dueAtSix(times))).toBe(13);
  });
});
