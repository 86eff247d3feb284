/**
 * A file's count was true at some unknown time, perhaps before every sale. So it adds only pieces beyond all that the
 * shop ever received, and a count that the last import also gave changes nothing.
 */
export function stockAfter(
  inFile: number,
  now: { stock: number; importedStock: number | null },
  gone: number,
): number {
  if (inFile === now.importedStock) return now.stock;
  return inFile <= now.stock ? inFile : Math.max(now.stock, inFile - gone);
}
