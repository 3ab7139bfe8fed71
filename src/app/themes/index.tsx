export { ThemesScreen as default } from '../../features/themes/ThemesScreen';
