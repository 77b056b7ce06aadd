export { AddPictureButton } from './add-picture-button';
export { Thumbnail } from './picture';
export { PictureGrid } from './picture-grid';
export { usePictureInput, type PictureInput } from './use-picture-input';
