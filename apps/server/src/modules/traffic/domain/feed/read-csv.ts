// Finds the header of a CSV file, wherever it is and whatever separates its cells, and hands over the rows below it.
import { Refusal } from '@traffic/core/text';
import { CsvError, parse } from 'csv-parse/sync';
import { columnNamed, positionsIn, requiredColumns, type ColumnName } from './columns';
import { fileMessages, rowMessages } from './messages';
import { MAX_MALFORMED_ROWS, type RowCollector } from './row-collector';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_CHARS = 64 * 1024;
const MAX_ROW_CHARS = 64 * 1024;

interface Header {
  line: number;
  /** Where the line after it begins in the text. */
  end: number;
  lineBreak: string;
  separator: string;
  columns: (ColumnName | undefined)[];
}

type RowHandler = (line: number, cells: string[]) => void;

function findHeader(text: string): Header {
  let line = 0;
  let nearest: Refusal | undefined;
  for (const match of text.slice(0, HEADER_WITHIN_CHARS).matchAll(/([^\r\n]*)(\r{0,2}\n|\r|$)/g)) {
    line++;
    for (const separator of SEPARATORS) {
      // A quoted heading may hold the separator, which must not shift the columns after it.
      const headings = match[1]!.replace(/"[^"]*"/g, (quoted) => quoted.replaceAll(separator, ' ')).split(separator);
      const columns = headings.map(columnNamed);
      const missing = requiredColumns.filter((name) => !columns.includes(name));
      if (missing.length > 0) {
        if (missing.length <= 2) nearest ??= new Refusal('invalid', fileMessages.missingColumns(line, missing));
        continue;
      }
      const repeated = columns.find((name, at) => name && columns.indexOf(name) !== at);
      if (repeated) throw new Refusal('invalid', fileMessages.repeatedColumn(line, repeated));
      return { line, end: match.index + match[0].length, lineBreak: match[2]!.at(-1) ?? '\n', separator, columns };
    }
  }
  throw nearest ?? new Refusal('invalid', fileMessages.noHeader);
}

/** With no quotation marks, CSV is only lines and separators. A feed's is, and this reads it several times faster. */
function splitPlainRows(text: string, header: Header, rows: RowCollector, onRow: RowHandler) {
  const { separator, lineBreak, columns } = header;
  const positions = positionsIn(columns);
  const starts = new Uint32Array(columns.length + 1);
  // Not found is -1, which becomes a position past the end.
  const find = (mark: string, from: number) => text.indexOf(mark, from) >>> 0;
  let nextSeparator = 0;
  for (let start = header.end, line = header.line + 1; start < text.length; line++) {
    const breakAt = Math.min(find(lineBreak, start), text.length);
    const end = text[breakAt - 1] === '\r' ? breakAt - 1 : breakAt;
    if (nextSeparator < start) nextSeparator = find(separator, start);
    let cellCount = 1;
    for (starts[0] = start; nextSeparator < end && cellCount < columns.length; cellCount++) {
      starts[cellCount] = nextSeparator + 1;
      nextSeparator = find(separator, nextSeparator + 1);
    }
    starts[cellCount] = end + 1;
    const kept = cellCount === columns.length && nextSeparator > end && rows.addIfPlain(text, starts, positions);
    if (!kept && end > start) onRow(line, text.slice(start, end).split(separator, MAX_ROW_CHARS));
    start = breakAt + 1;
  }
}

/** csv-parse's own limit does not count separators, and a line of millions would fill memory with empty cells. */
function refuseLongLines(body: string, { lineBreak }: Header) {
  for (let start = 0; start + MAX_ROW_CHARS < body.length;) {
    const lastBreak = body.lastIndexOf(lineBreak, start + MAX_ROW_CHARS);
    if (lastBreak < start) throw new Refusal('too_large', fileMessages.lineTooLong(MAX_ROW_CHARS));
    start = lastBreak + 1;
  }
}

/** Returns the line from which a quotation mark was left open, if any. */
function splitQuotedRows(text: string, header: Header, onRow: RowHandler): number | undefined {
  // csv-parse is slow on each row whose width differs from the first one's, so an empty header goes first.
  const firstRow = header.separator.repeat(header.columns.length - 1);
  const body = text.slice(header.end);
  refuseLongLines(body, header);
  let lastLine = header.line;
  try {
    parse(`${firstRow}\n${body}`, {
      delimiter: header.separator,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: true,
      max_record_size: MAX_ROW_CHARS,
      on_record: (cells: string[], { lines, invalid_field_length }) => {
        if (invalid_field_length > MAX_MALFORMED_ROWS) throw new Refusal('invalid', fileMessages.tooUneven);
        lastLine = header.line + lines - 1;
        onRow(lastLine, cells);
        return null;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) return lastLine + 1;
    throw error;
  }
}

const isEmpty = (cell: string) => cell.trim() === '';

export function readCsv(text: string, rows: RowCollector): void {
  const header = findHeader(text);
  const width = header.columns.length;
  const lastUsed = header.columns.findLastIndex(Boolean);
  const { id, minute, speed, coverage, samples } = positionsIn(header.columns);

  const onRow: RowHandler = (line, cells) => {
    if (cells.every(isEmpty)) return;
    // A cell too many or too few shifts the others, and a coverage would be read as a speed.
    if (cells.length <= lastUsed || (cells.length > width && !cells.slice(width).every(isEmpty))) {
      return rows.reject(line, 'malformed_row', () => rowMessages.cellCount(cells.length, width));
    }
    const samplesText = samples < 0 ? '' : cells[samples]!.trim();
    rows.add(
      line,
      cells[id]!.trim(),
      cells[minute]!.trim(),
      cells[speed]!.trim(),
      cells[coverage]!.trim(),
      samplesText,
    );
  };

  if (!text.includes('"', header.end)) return splitPlainRows(text, header, rows, onRow);
  const openOnLine = splitQuotedRows(text, header, onRow);
  if (openOnLine) rows.reject(openOnLine, 'malformed_row', () => rowMessages.openQuote);
}
