export const ROUTES = Object.freeze({
  SIGN_IN: 'SignIn',
  VERIFY_CODE: 'VerifyCode',
  ONBOARDING: 'Onboarding',

  TABS: 'Tabs',
  HOME: 'Home',
  HISTORY: 'History',
  CLIENTS: 'Clients',
  EXPORT: 'Export',
  SETTINGS: 'Settings',

  CLIENT_DETAIL: 'ClientDetail',
  CLIENT_FORM: 'ClientForm',
  EXPORT_SESSIONS: 'ExportSessions',
  SYNC_STATUS: 'SyncStatus',

  START_SESSION: 'StartSession',
  LIVE_SESSION: 'LiveSession',
  REVIEW_SESSION: 'ReviewSession',
  SESSION_DETAIL: 'SessionDetail',
  REMOTE_SESSIONS: 'RemoteSessions',
  REMOTE_SESSION: 'RemoteSession',

  PHOTO_CAMERA: 'PhotoCamera',
  IMAGE_VIEWER: 'ImageViewer',
  SIGNATURE: 'Signature',
  SIGNER: 'Signer',
  UNSIGNED_REASON: 'UnsignedReason',
  INVOICE: 'Invoice',
  INVOICE_CAMERA: 'InvoiceCamera',
  LINK_INVOICE: 'LinkInvoice',

  AMEND_SESSION: 'AmendSession',
  VOID_SESSION: 'VoidSession',
  FINISH_TIME: 'FinishTime',
});
