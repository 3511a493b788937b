// Finds the header of a CSV file, wherever it is and whatever separates its cells, and hands over the rows below it.
import { Refusal } from '@traffic/core/text';
import { CsvError, parse } from 'csv-parse/sync';
import { columnNamed, positionsIn, requiredColumns, type ColumnName } from './columns';
import { fileMessages, rowMessages } from './messages';
import { PlainRows } from './plain-rows';
import { MAX_MALFORMED_ROWS, type RowCollector } from './row-collector';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_BYTES = 64 * 1024;
const MAX_ROW_CHARS = 64 * 1024;
const MOST_MISSING_IN_A_HEADER = 2;

interface Header {
  line: number;
  /** Where the line after it begins in the file. */
  end: number;
  lineBreak: string;
  separator: string;
  columns: (ColumnName | undefined)[];
}

type RowHandler = (line: number, cells: string[]) => void;

const isNumber = (cell: string) => /^\s*\d+([.,]\d+)?\s*$/.test(cell);

function findHeader(file: Buffer): Header {
  let line = 0;
  let nearest: Refusal | undefined;
  // As Latin-1, a character is a byte, so a match's index is its place in the file.
  for (const match of file.toString('latin1', 0, HEADER_WITHIN_BYTES).matchAll(/([^\r\n]*)(\r{0,2}\n|\r|$)/g)) {
    line++;
    const text = new TextDecoder().decode(file.subarray(match.index, match.index + match[1]!.length));
    for (const separator of SEPARATORS) {
      // A quoted heading may hold the separator, which must not shift the columns after it.
      const headings = text.replace(/"[^"]*"/g, (quoted) => quoted.replaceAll(separator, ' ')).split(separator);
      const columns = headings.map(columnNamed);
      const missing = requiredColumns.filter((name) => !columns.includes(name));
      if (missing.length > MOST_MISSING_IN_A_HEADER) continue;
      // Its readings would pass for extra columns of a file with no rows.
      if (!match[2] && headings.some(isNumber)) throw new Refusal('invalid', fileMessages.oneLine);
      if (missing.length > 0) {
        nearest ??= new Refusal('invalid', fileMessages.missingColumns(line, missing));
        continue;
      }
      const repeated = columns.find((name, at) => name && columns.indexOf(name) !== at);
      if (repeated) throw new Refusal('invalid', fileMessages.repeatedColumn(line, repeated));
      return { line, end: match.index + match[0].length, lineBreak: match[2]!.at(-1) ?? '\n', separator, columns };
    }
  }
  throw nearest ?? new Refusal('invalid', fileMessages.noHeader);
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
function splitQuotedRows(body: string, linesBefore: number, header: Header, onRow: RowHandler): number | undefined {
  // csv-parse is slow on each row whose width differs from the first one's, so an empty header goes first.
  const firstRow = header.separator.repeat(header.columns.length - 1);
  refuseLongLines(body, header);
  let lastLine = linesBefore;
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
        lastLine = linesBefore + lines - 1;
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

export function readCsv(file: Buffer, rows: RowCollector): void {
  const header = findHeader(file);
  const width = header.columns.length;
  const lastUsed = header.columns.findLastIndex(Boolean);
  const positions = positionsIn(header.columns);
  const { id, minute, speed, coverage, samples } = positions;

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

  const plain = new PlainRows(file, header.end, header.separator, width);
  let { line } = header;
  while (plain.next()) {
    line++;
    const kept = plain.cellCount === width && rows.addIfPlain(plain, positions);
    if (!kept && !plain.isEmpty) onRow(line, plain.cells(MAX_ROW_CHARS));
  }
  if (plain.at >= file.length) return;
  const openOnLine = splitQuotedRows(file.toString('utf8', plain.at), line, header, onRow);
  if (openOnLine) rows.reject(openOnLine, 'malformed_row', () => rowMessages.openQuote);
}
