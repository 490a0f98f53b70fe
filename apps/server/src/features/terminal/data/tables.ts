import { sql, type Migration } from 'kysely';
import type { VisitId, VisitPlan, VisitReport } from '../domain/visit';

declare module '../../../core/database/database' {
  interface Tables {
    /** Only the visits that staff have spoken of. */
    terminalVisits: VisitId & {
      /** Null for a regular train, whose plan is the timetable's. */
      specialPlan: VisitPlan | null;
      report: VisitReport;
    };
  }
}

export const migrations: Record<string, Migration> = {
  '004-terminal': {
    async up(db) {
      await sql`
        create table terminal_visits (
          date date,
          terminal_code text,
          train_no text,
          special_plan jsonb,
          report jsonb not null,
          primary key (date, terminal_code, train_no)
        );
      `.execute(db);
    },
  },
};
