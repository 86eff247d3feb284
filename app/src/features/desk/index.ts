export { CompactRow } from './compact-row';
export { StepButton, StepDialog, useOfflineReason } from './desk-action';
export { DeskPage, NewButton, useSelection } from './desk-page';
export { MoneyAndLog, shopperName, ShopperSection, useRecordFilter } from './record-parts';
export { PickRow, SareeFinder } from './saree-finder';
export { requiredText, rupees, typedRupees, wholeNumber } from './form-rules';
export { DeskLayout } from './desk-layout';
export { ReturnDialog } from './return-dialog';
export { ScanButton, useTagLookUp } from './scan-button';
