export { IncidentsButton } from './components/IncidentsButton';
export { RecentIncidents } from './components/RecentIncidents';
export { useIncidentList } from './hooks/useIncidentList';
