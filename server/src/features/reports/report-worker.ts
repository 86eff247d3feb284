import { openDatabase } from '../../core/db/open-database';
import { makeReport, type ReportInput, type ReportName } from './reports';

export interface ReportOrder {
  address: string;
  name: ReportName;
  input: ReportInput<ReportName>;
}

export default async function work({ address, name, input }: ReportOrder) {
  const database = openDatabase(address);
  try {
    return await makeReport(database, name, input);
  } finally {
    await database.close();
  }
}
