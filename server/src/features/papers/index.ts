export { enterInBooks } from './books';
export { paperHandlers } from './handlers';
export { issueChallan, issueCreditNote, issueInvoice, issueReceipt } from './issue-papers';
export { contentOf, type PaperLine } from './paper';
