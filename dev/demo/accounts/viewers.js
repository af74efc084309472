const VIEWER = { sector: 'ndis', role: 'viewer', plan: 'free' };

/** `shares` maps an owner's email to the names of the clients that they share. */
export const viewerAccounts = [
  {
    ...VIEWER,
    email: 'family@example.com',
    name: 'Siobhan O’Connell',
    shareRole: 'family',
    shares: { 'worker@example.com': ['Margaret O’Connell'] },
  },
  {
    ...VIEWER,
    email: 'coordinator@example.com',
    name: 'Amira Haddad',
    shareRole: 'coordinator',
    shares: {
      'worker@example.com': ['Margaret O’Connell', 'Kirra Walker'],
      'recipient@example.com': ['Helen Tran'],
    },
  },
];
