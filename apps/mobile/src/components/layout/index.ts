export { FormScreen } from './form-screen';
export { Screen, ScrollScreen } from './screen';
