export { ThemePreviewScreen as default } from '../../features/themes/ThemePreviewScreen';
