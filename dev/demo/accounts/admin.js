import { expandWeeklyRoster } from '../weeklyRoster';

const ROSTER_DAY_COUNT = 15;

const CLIENTS = [
  {
    name: 'Aroha Ngata',
    dob: '1972-05-09',
    fundingRef: '430552817',
    address: '22 Banksia Road, Greenacre NSW 2190',
    notes: 'Ring the bell twice. Her hoist sling is in the hall cupboard.',
  },
  {
    name: 'Samir Haddad',
    fundingRef: '431908264',
    address: '3/17 Haldon Street, Lakemba NSW 2195',
  },
  {
    name: 'Grace Lombardi',
    fundingRef: '430347190',
    address: '58 Great North Road, Five Dock NSW 2046',
  },
  { name: 'Jack Thompson', fundingRef: '432016548', address: '7 Beamish Street, Campsie NSW 2194' },
];

const STRONG = { isSigned: true, photos: ['meal'] };
const FAIR = { isSigned: true };
const UNSIGNED = { unsignedReason: 'Asleep when the visit ended.' };
const WITHOUT_LOCATION = { isSigned: true, location: 'denied' };

function buildWorker(name, visit) {
  const email = `${name.split(' ')[0].toLowerCase()}@example.com`;
  return { name, email, sessions: expandWeeklyRoster([visit], ROSTER_DAY_COUNT) };
}

/** A small NDIS provider with four workers and one seat left. */
export const demoTeam = {
  email: 'admin@example.com',
  sector: 'ndis',
  clients: CLIENTS,
  workers: [
    buildWorker('Anika Raman', {
      clientIndex: 0,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      startTime: '06:30',
      durationMin: 90,
      serviceType: 'Self-care',
      notes: 'Hoist transfer, shower and dressing. Aroha chose her own breakfast.',
      variants: [STRONG, STRONG, FAIR],
    }),
    buildWorker('Liam Carter', {
      clientIndex: 1,
      weekdays: [1, 2, 3, 4, 5, 6],
      startTime: '09:00',
      durationMin: 180,
      serviceType: 'Community access',
      notes: 'Caught the train to the markets. Samir tapped on and paid by himself.',
      variants: [WITHOUT_LOCATION, STRONG, FAIR, STRONG],
    }),
    buildWorker('Mei Chen', {
      clientIndex: 2,
      weekdays: [1, 2, 3, 4, 5],
      startTime: '08:00',
      durationMin: 120,
      serviceType: 'Domestic activities',
      notes: 'Cooked two meals for the freezer together and changed the bed linen.',
      variants: [STRONG],
    }),
    buildWorker('Sione Tuala', {
      clientIndex: 3,
      weekdays: [1, 3, 5],
      startTime: '10:00',
      durationMin: 120,
      serviceType: 'Yard maintenance',
      notes: 'Mowed the lawn and cleared the ramp so that Jack can reach the gate.',
      variants: [{ ...STRONG, photos: ['garden'] }, UNSIGNED, { ...FAIR, status: 'ended' }],
    }),
  ],
};
