export { redirectSystemPath } from '../features/navigation/redirectSystemPath';
