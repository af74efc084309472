import { DEFAULT_API_PORT } from '../ports';

import { startMemoryServer } from './startMemoryServer';

startMemoryServer({
  port: Number(process.env.API_PORT ?? DEFAULT_API_PORT),
  onCode: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
}).then(({ apiUrl }) => {
  console.log(`The in-memory server listens on ${apiUrl}. To delay, fail or refuse its requests:
  curl -X PUT ${apiUrl}/fault --json '{"delayMs": 2000, "status": 503}'
Send {} to end the fault.`);
});
