export { VaseScreen as default } from '../features/partner/flowers/VaseScreen';
