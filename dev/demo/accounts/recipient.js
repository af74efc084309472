import { expandWeeklyRoster } from '../weeklyRoster';

const NAME = 'Helen Tran';

const WEEKLY_VISITS = [
  {
    weekdays: [2],
    startTime: '10:00',
    durationMin: 120,
    serviceType: 'Domestic assistance',
    visitingWorkerName: 'Mei Chen',
    isSigned: true,
    variants: [
      {
        notes: 'Mei cleaned the bathroom and kitchen and changed the sheets.',
        invoice: { invoiceNumber: 'MC-207', amountCents: 13000 },
      },
      { notes: 'Floors, ironing and the lounge room windows were done.', photos: ['lounge'] },
    ],
  },
  {
    weekdays: [5],
    startTime: '08:30',
    durationMin: 90,
    serviceType: 'Home maintenance',
    visitingWorkerName: 'Sione Tuala',
    variants: [
      {
        notes: 'Sione mowed the lawn and swept the back steps so they are not slippery.',
        photos: ['garden'],
      },
    ],
  },
];

/** A Support at Home recipient who logs the visits that she receives. */
export const recipientAccount = {
  email: 'recipient@example.com',
  name: NAME,
  sector: 'aged_care',
  role: 'recipient',
  plan: 'pro',
  clients: [{ name: NAME, isSelf: true, address: '48 Croydon Avenue, Croydon NSW 2132' }],
  sessions: expandWeeklyRoster(WEEKLY_VISITS, 28),
};
