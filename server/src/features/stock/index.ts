export { stockHandlers } from './handlers';
export { lockSarees, moveStock, shortageOf, type Pieces } from './move-stock';
export { accountForAbsent, isAbsent, markOut, piecesInShop, updatePiecesOut } from './pieces-out';
export { piecesGone, recordOpeningStock } from './ledger';
