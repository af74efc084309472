export { InvitationCards } from './components/InvitationCards';
export { TeamSettings } from './components/TeamSettings';
export { TeamSetupCard } from './components/TeamSetupCard';
export { useNeedsTeamSetup } from './hooks/useNeedsTeamSetup';
