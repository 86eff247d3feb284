import { auditShop } from '../features/audit';
import { openDataFolder } from './data-folder';

export async function audit({ data }: { data: string }): Promise<void> {
  const { database, images } = await openDataFolder(data);
  const findings = await auditShop(database, images);
  await database.close();

  for (const { check, ids } of findings) console.log([`Failed: ${check}`, ...ids].join('\n  '));
  if (findings.length === 0) console.log('Audit passed: money, stock, slots, history and photos all add up.');
  else process.exitCode = 1;
}
