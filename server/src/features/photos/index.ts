export {
  addPhoto,
  photoFileNames,
  photosOf,
  removePhoto,
  removePhotoJob,
  showPhotoFirst,
} from './saree-photos';
export { servePhotos } from './serve-photos';
