import type { SareeFacts } from '../reading/read-listing';

const yesOrNo = (flag: boolean) => (flag ? 'Yes' : 'No');

/** The columns of the template and the export. */
export const sheetColumns: { heading: string; cell(saree: SareeFacts): string | number }[] = [
  { heading: 'Tag code', cell: (saree) => saree.sku },
  { heading: 'Name', cell: (saree) => saree.name },
  { heading: 'Price', cell: (saree) => saree.pricePaise / 100 },
  { heading: 'Stock', cell: (saree) => saree.stock },
  { heading: 'Category', cell: (saree) => saree.category },
  { heading: 'Fabric', cell: (saree) => saree.fabric },
  { heading: 'Weave', cell: (saree) => saree.weave },
  { heading: 'Colour', cell: (saree) => saree.colour },
  { heading: 'Occasions', cell: (saree) => saree.occasions.join(', ') || 'None' },
  { heading: 'Length (m)', cell: (saree) => saree.lengthM },
  { heading: 'Blouse piece', cell: (saree) => yesOrNo(saree.blouseIncluded) },
  { heading: 'On sale', cell: (saree) => yesOrNo(saree.active) },
  // Empty for a saree that takes its fabric's.
  { heading: 'HSN code', cell: (saree) => saree.hsn ?? '' },
  { heading: 'GST %', cell: (saree) => saree.gstRate ?? '' },
  { heading: 'Description', cell: (saree) => saree.description },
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
  hsn: '5007',
  gstRate: 5,
  description: 'Only Name and Price are needed. This row is not imported.',
  photoNames: [],
};
