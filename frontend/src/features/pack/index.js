export { MAX_SESSIONS_PER_PART } from './createPack';
export { usePackExport } from './hooks/usePackExport';
export { useSessionPdf } from './hooks/useSessionPdf';
