/** Whether a week's `counts` include a delivered or running visit. */
export function hasVisits({ sessionCount, activeCount }) {
  return sessionCount + activeCount > 0;
}
