export type { Sheet } from './files/read-sheets';
export { importHandlers } from './handlers';
export { importRecord, isWriting, listRows, toImport } from './import-records';
export type { ImportShop } from './import-run';
export { planImport } from './planning/plan-import';
export { catalogFileOf, type CatalogFile } from './reading/open-file';
export { importNow, runImports } from './run-imports';
