export const ROUTES = Object.freeze({
  SIGN_IN: 'SignIn',
  VERIFY_CODE: 'VerifyCode',
  ONBOARDING: 'Onboarding',

  TABS: 'Tabs',
  HOME: 'Home',
  CLIENTS: 'Clients',
  SETTINGS: 'Settings',

  CLIENT_FORM: 'ClientForm',

  START_SESSION: 'StartSession',
  LIVE_SESSION: 'LiveSession',
  REVIEW_SESSION: 'ReviewSession',
  SESSION_DETAIL: 'SessionDetail',
});
