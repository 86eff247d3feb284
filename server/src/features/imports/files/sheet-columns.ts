import type { SareeFacts } from '../reading/read-listing';

const yesOrNo = (flag: boolean) => (flag ? 'Yes' : 'No');

/** The columns of the template and the export. A width is in characters. */
export const sheetColumns: { heading: string; width: number; cell(saree: SareeFacts): string | number }[] = [
  { heading: 'Tag code', width: 14, cell: (saree) => saree.sku },
  { heading: 'Name', width: 44, cell: (saree) => saree.name },
  { heading: 'Price', width: 10, cell: (saree) => saree.pricePaise / 100 },
  { heading: 'Stock', width: 8, cell: (saree) => saree.stock },
  { heading: 'Category', width: 18, cell: (saree) => saree.category },
  { heading: 'Fabric', width: 11, cell: (saree) => saree.fabric },
  { heading: 'Weave', width: 24, cell: (saree) => saree.weave },
  { heading: 'Colour', width: 16, cell: (saree) => saree.colour },
  { heading: 'Occasions', width: 20, cell: (saree) => saree.occasions.join(', ') || 'None' },
  { heading: 'Length (m)', width: 11, cell: (saree) => saree.lengthM },
  { heading: 'Blouse piece', width: 13, cell: (saree) => yesOrNo(saree.blouseIncluded) },
  { heading: 'On sale', width: 9, cell: (saree) => yesOrNo(saree.active) },
  { heading: 'Description', width: 60, cell: (saree) => saree.description },
];

export const isOwnExport = (headings: string[]) =>
  sheetColumns.every(({ heading }) => headings.includes(heading));

/** The template's one row. It is skipped if she leaves it in. */
export const exampleSaree: SareeFacts = {
  sku: 'EXAMPLE-01',
  name: 'Maroon Kanjivaram with temple border',
  pricePaise: 18_500_00,
  stock: 1,
  category: 'Kanjivaram',
  fabric: 'silk',
  weave: 'Kanjivaram pure silk',
  colour: 'Maroon',
  occasions: ['wedding', 'festival'],
  lengthM: 6.3,
  blouseIncluded: true,
  active: true,
  description: 'Only Name and Price are needed. This row is not imported.',
  photoNames: [],
};
