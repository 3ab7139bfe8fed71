export { JoinScreen as default } from '../features/pairing/join/JoinScreen';
