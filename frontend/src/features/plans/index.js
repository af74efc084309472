export { FreePointsBanner } from './components/FreePointsBanner';
export { LockBadge } from './components/LockBadge';
export { LockableButton } from './components/LockableButton';
export { PlanRow } from './components/PlanRow';
export { useOpenStartSession } from './hooks/useOpenStartSession';
export { usePlan } from './hooks/usePlan';
export { usePlanLock } from './hooks/usePlanLock';
