/** Each state and union territory, with the code that starts its GSTINs. */
const codes = {
  'Jammu and Kashmir': '01',
  'Himachal Pradesh': '02',
  Punjab: '03',
  Chandigarh: '04',
  Uttarakhand: '05',
  Haryana: '06',
  Delhi: '07',
  Rajasthan: '08',
  'Uttar Pradesh': '09',
  Bihar: '10',
  Sikkim: '11',
  'Arunachal Pradesh': '12',
  Nagaland: '13',
  Manipur: '14',
  Mizoram: '15',
  Tripura: '16',
  Meghalaya: '17',
  Assam: '18',
  'West Bengal': '19',
  Jharkhand: '20',
  Odisha: '21',
  Chhattisgarh: '22',
  'Madhya Pradesh': '23',
  Gujarat: '24',
  'Dadra and Nagar Haveli and Daman and Diu': '26',
  Maharashtra: '27',
  Karnataka: '29',
  Goa: '30',
  Lakshadweep: '31',
  Kerala: '32',
  'Tamil Nadu': '33',
  Puducherry: '34',
  'Andaman and Nicobar Islands': '35',
  Telangana: '36',
  'Andhra Pradesh': '37',
  Ladakh: '38',
};

export const states = Object.entries(codes).map(([name, code]) => ({ name, code }));
export type State = (typeof states)[number];

const letters = (name: string) =>
  name
    .toLowerCase()
    .replace('&', 'and')
    .replace(/[^a-z]/g, '');

const statesByLetters = new Map(states.map((state) => [letters(state.name), state]));

/** "tamilnadu" and "Tamil Nadu" are one state. */
export function stateNamed(typed: string): State | undefined {
  return statesByLetters.get(letters(typed));
}

export function stateOfGstin(gstin: string): State | undefined {
  return states.find(({ code }) => gstin.startsWith(code));
}
