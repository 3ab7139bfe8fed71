export { CountdownScreen as default } from '../../features/countdown/CountdownScreen';
