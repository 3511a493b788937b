// Hands over the readings of a JSON list.
import { Refusal } from '@traffic/core/text';
import { columnNamed, type ColumnName } from './columns';
import { fileMessages, rowMessages } from './messages';
import type { RowCollector } from './row-collector';

const MAX_DEPTH = 8;
const MAX_CONTAINERS = 2_000_000;
const MAX_VALUES = 12_000_000;
const MAX_REMEMBERED_KEYS = 1000;
const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

/** Parsed, `[[[[…` or `[{},{},…` takes dozens of times its size in memory, so the shape is checked first. */
function checkShape(file: Uint8Array) {
  let [depth, containers, values, inString] = [0, 0, 0, false];
  for (let at = 0; at < file.length; at++) {
    const char = file[at];
    if (char === QUOTE) inString = !inString;
    else if (inString) at += char === BACKSLASH ? 1 : 0;
    else if (char === OPEN_LIST || char === OPEN_OBJECT) {
      if (++depth > MAX_DEPTH) throw new Refusal('invalid', fileMessages.notAList);
      if (++containers > MAX_CONTAINERS) throw new Refusal('too_large', fileMessages.tooManyValues);
    } else if (char === CLOSE_LIST || char === CLOSE_OBJECT) depth--;
    else if (char === COMMA && ++values > MAX_VALUES) throw new Refusal('too_large', fileMessages.tooManyValues);
  }
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function parseList(file: Uint8Array): unknown[] {
  checkShape(file);
  let parsed: unknown;
  try {
    parsed = JSON.parse(new TextDecoder().decode(file));
  } catch (error) {
    throw new Refusal('invalid', fileMessages.brokenJson((error as SyntaxError).message.replace(/\s+/g, ' ')));
  }
  const list = isObject(parsed) ? parsed.readings : parsed;
  if (!Array.isArray(list)) throw new Refusal('invalid', fileMessages.notAList);
  return list;
}

const asCell = (value: unknown) =>
  typeof value === 'string' ? value.trim() : typeof value === 'number' ? String(value) : JSON.stringify(value);

export function readJson(file: Uint8Array, rows: RowCollector): void {
  const columnsByKey = new Map<string, ColumnName | undefined>();
  parseList(file).forEach((item, index) => {
    if (!isObject(item)) return rows.reject(index + 1, 'malformed_row', () => rowMessages.notAnObject);
    const cells = { segment_id: '', minute: '', speed_kmh: '(none)', coverage: '', sample_count: '' };
    for (const key in item) {
      if (columnsByKey.size > MAX_REMEMBERED_KEYS) columnsByKey.clear();
      if (!columnsByKey.has(key)) columnsByKey.set(key, columnNamed(key));
      const column = columnsByKey.get(key);
      if (column) cells[column] = asCell(item[key]);
    }
    rows.add(index + 1, cells.segment_id, cells.minute, cells.speed_kmh, cells.coverage, cells.sample_count);
  });
}
