export {
  addPhoto,
  photoFileNames,
  photosOf,
  removePhoto,
  removePhotoJob,
  showPhotoFirst,
  withFirstPhoto,
} from './saree-photos';
export { servePhotos } from './serve-photos';
