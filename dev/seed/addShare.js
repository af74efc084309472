/** Invites `viewerEmail` to a client of `account`. The share is pending until the viewer signs in. */
export async function addShare(
  account,
  { viewerEmail, role = 'family', client = account.clients[0] },
) {
  return (await account.api.post(`/clients/${client.id}/shares`, { viewerEmail, role })).data;
}

export function revokeShare(account, { id, clientId }) {
  return account.api.delete(`/clients/${clientId}/shares/${id}`);
}
