export { KeptScreen as default } from '../features/partner/kept/KeptScreen';
