export { viewerServices } from '../src/services/phone/viewer/services';
