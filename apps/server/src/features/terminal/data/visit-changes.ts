import type { ServiceDate } from '@jodi/railway/time';
import { eachRow, Refusal, type ChangeContext } from '../../../core';
import { boardDates } from '../domain/board-dates';
import { findVisit, type VisitName } from '../domain/find-visit';
import { checkRoomFor, specialVisit, type Special } from '../domain/special';
import {
  checkUndoHasEffect,
  updateVisit,
  type VisitUpdate,
} from '../domain/update';
import { visitKey, type Visit } from '../domain/visit';
import { movementsView } from './boards';
import { deleteVisit, loadVisits, lockVisits, saveVisits } from './visit-store';

/** Begins a change, and gives the visits that it may speak of. */
async function openVisits(
  { db, clock, changed }: ChangeContext,
  named: readonly { date?: ServiceDate }[],
): Promise<Map<string, Visit>> {
  await lockVisits(db);
  changed(movementsView);
  return loadVisits(db, [
    ...boardDates(clock()),
    ...named.flatMap(({ date }) => date ?? []),
  ]);
}

/**
 * Applies a batch in order, and gives the visits that it touched.
 *
 * @throws Refusal that names the first row at fault.
 */
export async function recordUpdates(
  context: ChangeContext,
  updates: readonly VisitUpdate[],
): Promise<Visit[]> {
  if (updates.length === 0) return [];

  const now = context.clock();
  const visits = await openVisits(context, updates);
  const touched = new Map<string, Visit>();
  eachRow(updates, ({ terminalCode, trainNo, date, ...changes }) => {
    const name = { terminalCode, trainNo, date };
    const found = findVisit(name, visits.values(), now);
    if (!date) checkUndoHasEffect(found, changes);
    const visit = updateVisit(found, changes, now);
    visits.set(visitKey(visit), visit);
    touched.set(visitKey(visit), visit);
  });

  await saveVisits(context.db, [...touched.values()]);
  return [...touched.values()];
}

export async function addSpecial(
  context: ChangeContext,
  special: Special,
): Promise<Visit> {
  const visit = specialVisit(special, context.clock());
  const visits = await openVisits(context, [visit]);
  checkRoomFor(visit, visits.values());
  await saveVisits(context.db, [visit]);
  return visit;
}

/** Takes a special off the board, with all that was said of it. */
export async function removeSpecial(
  context: ChangeContext,
  name: VisitName,
): Promise<void> {
  const visits = await openVisits(context, [name]);
  const visit = findVisit(name, visits.values(), context.clock());
  if (!visit.isSpecial) {
    throw new Refusal(
      `Train ${visit.trainNo} is in the timetable. Cancel it instead.`,
      409,
    );
  }
  await deleteVisit(context.db, visit);
}
