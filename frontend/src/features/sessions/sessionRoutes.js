import { ROUTES } from '@/navigation/routes';

const ROUTE_BY_STATUS = {
  active: ROUTES.LIVE_SESSION,
  ended: ROUTES.REVIEW_SESSION,
  finalised: ROUTES.SESSION_DETAIL,
};

/** Returns the arguments of `navigate` that open one of the account's own sessions or summaries. */
export function getSessionRoute({ id, status }) {
  return [ROUTE_BY_STATUS[status], { sessionId: id }];
}
