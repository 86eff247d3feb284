export { addPhoto, arrangePhotos, photoFileNames, photosOf, removePhotosJob } from './saree-photos';
export { servePhotos } from './serve-photos';
