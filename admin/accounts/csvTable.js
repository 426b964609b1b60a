import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { text as collectText } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import Papa from 'papaparse';

const MAX_FILE_BYTES = 10_000_000;
const MAX_HEADER_ROW_NUMBER = 100;
const DELIMITERS = [';', ',', '\t'];

async function readLines(filePath) {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES) {
    throw new Error(
      `The file is too large: bytes=${size}, maxBytes=${MAX_FILE_BYTES}`,
    );
  }
  const text = await pipeline(
    createReadStream(filePath),
    new AutoDetectDecoderStream({ consumeSize: size }),
    collectText,
  );
  return text.split(/\r\n|\r|\n/);
}

// The delimiter comes from the header alone: a title or decimal commas would mislead the detection.
function parseLine(line) {
  const { data, meta } = Papa.parse(line, { delimitersToGuess: DELIMITERS });
  return { cells: data[0] ?? [], delimiter: meta.delimiter };
}

/**
 * Returns the rows `{ rowNumber, cells }` from the header on, numbered as in a spreadsheet.
 * The header is the row in which most cells satisfy `isKnownHeading`; without one, returns no row.
 */
export async function readCsvTable(filePath, isKnownHeading) {
  const lines = await readLines(filePath);
  const firstRows = lines.slice(0, MAX_HEADER_ROW_NUMBER).map(parseLine);
  const headingCounts = firstRows.map(
    ({ cells }) => cells.filter(isKnownHeading).length,
  );
  const headerIndex = headingCounts.indexOf(Math.max(...headingCounts));
  if (headingCounts[headerIndex] === 0) {
    return [];
  }

  const getRowNumber = rowIndex => headerIndex + rowIndex + 1;
  const { data, errors } = Papa.parse(lines.slice(headerIndex).join('\n'), {
    delimiter: firstRows[headerIndex].delimiter,
  });
  if (errors.length > 0) {
    throw new Error(`row ${getRowNumber(errors[0].row)}: ${errors[0].message}`);
  }
  return data.map((cells, rowIndex) => ({
    rowNumber: getRowNumber(rowIndex),
    cells,
  }));
}
