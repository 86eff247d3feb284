export {
  addPhoto,
  photoFileNames,
  photosOf,
  removePhoto,
  removePhotoJob,
  showPhotoFirst,
  withFirstPhoto,
} from './saree-photos';
export { previewPath, servePhotos } from './serve-photos';
