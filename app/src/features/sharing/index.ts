export { ShareButtons, ShareSaree } from './share-buttons';
