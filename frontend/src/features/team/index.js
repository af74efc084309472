export { InvitationCards } from './components/InvitationCards';
export { TeamSettings } from './components/TeamSettings';
