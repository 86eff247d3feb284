import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Declined } from './declined.js';
import { gatherLines } from './gather-lines.js';

/** Counts what really comes out, since an archive may understate its sizes. */
function refuseIfHuge(bytes, limits) {
  let [stated, unpacked] = [0, 0];
  const archive = new Unzip((file) => {
    stated += file.originalSize ?? 0;
    file.ondata = (_error, data) => (unpacked += data?.length ?? 0);
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += 16_384) {
    archive.push(bytes.subarray(start, start + 16_384));
    if (Math.max(stated, unpacked) > limits.unpackedBytes) throw new Declined('tooLarge');
  }
}

function cellText(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value !== 'number') return String(value ?? '').replaceAll('\0', '');
  // Excel keeps 15 digits, and stores 1150.1 as 1150.0999999999999.
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));
}

export async function readXlsx(bytes, limits) {
  // The library parses in pieces of 7 ms, and for each one copies every row so far and goes a call deeper, which a
  // huge sheet does not survive. With this thread's clock stopped, each piece is twice as long as the last.
  Date.now = () => 0;
  try {
    refuseIfHuge(bytes, limits);
    return (await readWorkbook(bytes)).map(({ sheet, data }) => {
      const lines = gatherLines(limits);
      data.forEach((cells, index) => lines.add(index + 1, cells.map(cellText)));
      return { name: sheet, ...lines.finish(), decimalComma: false };
    });
  } catch (error) {
    throw error instanceof Declined ? error : new Declined('damaged');
  }
}
