export { PhotosScreen } from './photos-screen';
export { UploadList } from './upload-list';
export { queuePhotos } from './upload-queue';
