import type {
  DrugFilter,
  DrugQuery,
  EventQuery,
  Page,
  SessionQuery,
} from '@/services/records/repository';
import { foldText } from '@/utils/bilingual';

import type { SqlValue } from './sqlDriver';
import { placeholders } from './writeChanges';

/** SQL and the values of its placeholders. */
export type Sql = [text: string, ...values: SqlValue[]];

const SESSIONS = `
  SELECT id, json,
    coalesce((SELECT max(seq) FROM events WHERE session_id = sessions.id), 0) AS eventCount
  FROM sessions`;

function select(from: string, conditions: (Sql | false)[], [tail, ...last]: Sql = ['']): Sql {
  const used = conditions.filter((condition) => condition !== false);
  const where = used.length > 0 ? `WHERE ${used.map(([text]) => text).join(' AND ')}` : '';
  return [`${from} ${where} ${tail}`, ...used.flatMap(([, ...values]) => values), ...last];
}

function ordered(order: string, { offset = 0, limit = -1 }: Page): Sql {
  return [`ORDER BY ${order} LIMIT ? OFFSET ?`, limit, offset];
}

function drugConditions({ careAreaId, search }: DrugFilter): (Sql | false)[] {
  const part = foldText(search ?? '');
  return [
    careAreaId !== undefined && ['care_area_id = ?', careAreaId],
    part !== '' && ['(instr(name_en, ?) OR instr(name_es, ?))', part, part],
  ];
}

export function recordQuery(table: string, id: string): Sql {
  return [`SELECT id, json FROM ${table} WHERE id = ?`, id];
}

export function drugsQuery(query: DrugQuery): Sql {
  const order = query.language === 'es' ? 'name_es, id' : 'name_en, id';
  return select('SELECT id, json FROM drugs', drugConditions(query), ordered(order, query));
}

export function drugCountQuery(filter: DrugFilter): Sql {
  return select('SELECT count(*) AS count FROM drugs', drugConditions(filter));
}

export function scenariosQuery(column: 'json' | 'summary', page: Page): Sql {
  const from = `SELECT id, ${column} AS json FROM scenarios`;
  return select(from, [], ordered('updated_at DESC, id DESC', page));
}

export function sessionQuery(id: string): Sql {
  return select(SESSIONS, [['id = ?', id]]);
}

export function sessionsQuery({ fromMs, toMs, limit }: SessionQuery): Sql {
  return select(
    SESSIONS,
    [
      fromMs !== undefined && ['started_at >= ?', fromMs],
      toMs !== undefined && ['started_at < ?', toMs],
    ],
    ordered('started_at DESC, id DESC', { limit }),
  );
}

export function eventsQuery(query: EventQuery): Sql {
  const { sessionId, types, afterSeq, newestFirst, limit } = query;
  return select(
    'SELECT CAST(seq AS TEXT) AS id, json FROM events',
    [
      ['session_id = ?', sessionId],
      types !== undefined && [`type IN ${placeholders(types)}`, ...types],
      afterSeq !== undefined && ['seq > ?', afterSeq],
    ],
    ordered(newestFirst ? 'seq DESC' : 'seq', { limit }),
  );
}
