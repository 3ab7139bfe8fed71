export { InviteScreen as default } from '../features/pairing/invite/InviteScreen';
