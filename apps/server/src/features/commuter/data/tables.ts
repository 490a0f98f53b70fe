import type { RunId } from '@jodi/railway/runs';
import { sql, type ColumnType, type Migration } from 'kysely';
import type { Change } from '../domain/disruption';
import type { ReportEvent } from '../domain/report';

declare module '../../../core/database/database' {
  interface Tables {
    reports: RunId & {
      callIndex: number;
      event: ReportEvent;
      at: Date;
      stationId: string;
      /** Kept here, so that a new timetable does not rewrite past delays. */
      scheduledAt: Date;
      keyId: number;
      receivedAt: Date;
      retractedAt: Date | null;
    };
    heardRuns: RunId & { scheduledEnd: Date; heardAt: Date | null };
    disruptions: RunId & {
      kind: ColumnType<Change['kind'], never, never>;
      change: Change;
      announcedAt: Date;
    };
  }
}

export const migrations: Record<string, Migration> = {
  '002-commuter': {
    async up(db) {
      await sql`
        create table reports (
          service_date date,
          train_no text,
          call_index smallint,
          event text check (event in ('arrived', 'departed')),
          at timestamptz,
          station_id text not null,
          scheduled_at timestamptz not null,
          key_id integer not null references keys,
          received_at timestamptz not null,
          retracted_at timestamptz,
          primary key (service_date, train_no, call_index, event, at)
        );

        create table heard_runs (
          service_date date,
          train_no text,
          scheduled_end timestamptz not null,
          heard_at timestamptz,
          primary key (service_date, train_no)
        );

        create table disruptions (
          service_date date,
          train_no text,
          kind text generated always as (change ->> 'kind') stored,
          change jsonb not null,
          announced_at timestamptz not null,
          primary key (service_date, train_no, kind)
        );
      `.execute(db);
    },
  },
};
