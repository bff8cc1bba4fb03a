export { ImageScreen as default } from '../../../features/viewer/image-screen';
