export { SnapScreen as default } from '../../features/media/viewer/SnapScreen';
