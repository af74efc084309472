export function isOpen(session) {
  return session.status === 'active' || session.status === 'ended';
}

export function isFinalised(session) {
  return session.status === 'finalised';
}

export function isDiscarded(session) {
  return session.status === 'discarded';
}
