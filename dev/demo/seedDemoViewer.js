import { addShare } from '../seed/addShare';
import { signInThroughApi } from '../seed/apiClient';
import { createAccount } from '../seed/createAccount';

/** Has each owner in `shares` invite the viewer, whose sign-up then activates the shares. */
export async function seedDemoViewer(stack, { shareRole, shares, ...viewer }) {
  for (const [ownerEmail, clientNames] of Object.entries(shares)) {
    const { api } = await signInThroughApi(stack, ownerEmail);
    const { items: clients } = (await api.get('/clients')).data;
    for (const client of clients.filter(({ name }) => clientNames.includes(name))) {
      await addShare({ api, clients }, { client, viewerEmail: viewer.email, role: shareRole });
    }
  }
  await createAccount(stack, viewer);
}
