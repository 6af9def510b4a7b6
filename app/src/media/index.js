export {
  discardCopies,
  keysOf,
  previewUri,
  uploadedPhotos,
} from './attachments';
export { default as PhotosField } from './PhotosField';
export { default as useUploads } from './useUploads';
