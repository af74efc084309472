import { addMinutes, getDateDaysAgo, getInstant } from '../../seed/localTime';
import { compareStartTimes, expandWeeklyRoster } from '../weeklyRoster';

import { addDays, getWeekRange } from '@/domain/dateRanges';

const CLIENTS = [
  {
    name: 'Margaret O’Connell',
    dob: '1964-03-18',
    fundingRef: '430118274',
    address: '14 Wattle Street, Haberfield NSW 2045',
    notes: 'Use the side gate. Walking frame is kept by the back door. Allergic to latex.',
  },
  {
    name: 'Thanh Nguyễn',
    dob: '1989-11-02',
    fundingRef: '431560932',
    address: '6/82 Illawarra Road, Marrickville NSW 2204',
    notes: 'Prefers a text on arrival. His sister Linh signs when he is tired.',
  },
  {
    name: 'Kirra Walker',
    dob: '2001-07-25',
    fundingRef: '430874415',
    address: '31 Norton Street, Leichhardt NSW 2040',
    notes: 'Bring her Companion Card. Avoid crowded places after 3 pm.',
  },
  { name: 'Dimitri Pappas', fundingType: 'private', address: '9 Homer Street, Earlwood NSW 2206' },
];

function buildBilling(itemNumber, rateCents) {
  return { itemNumber, unit: 'hour', rateCents };
}

const SELF_CARE = { serviceType: 'Self-care', billing: buildBilling('01_011_0107_1_1', 6800) };

const OUTING = {
  clientIndex: 2,
  startTime: '13:00',
  durationMin: 210,
  serviceType: 'Community access',
  isSigned: true,
  variants: [
    {
      notes:
        'Bus to the community garden. Kirra tapped on and asked the driver for her stop herself.',
      photos: ['garden'],
    },
    {
      notes: 'Library and a swim at the aquatic centre. Six laps, two more than last week.',
      location: 'inaccurate',
    },
  ],
};

const WEEKLY_VISITS = [
  {
    clientIndex: 1,
    weekdays: [1, 4],
    startTime: '07:30',
    durationMin: 60,
    serviceType: 'Domestic activities',
    billing: buildBilling('01_004_0107_1_1', 5600),
    isSigned: true,
    variants: [
      {
        notes:
          'Cooked salmon and vegetables together. Thanh used the stove timer without a prompt.',
        photos: ['meal'],
        invoice: { invoiceNumber: 'INV-1042', amountCents: 5600 },
      },
      { notes: 'Planned the week’s meals and wrote a shopping list. Cleared out the fridge.' },
      {
        notes: 'Prepared three lunches for the freezer. Practised safe knife grip.',
        photos: ['meal'],
      },
    ],
  },
  {
    clientIndex: 0,
    weekdays: [1, 3, 5],
    startTime: '09:02',
    durationMin: 123,
    ...SELF_CARE,
    isSigned: true,
    variants: [
      {
        notes:
          'Assisted with shower and dressing. Steady with the walking frame today. Breakfast eaten in full.',
        photos: ['meal', 'lounge'],
      },
      {
        notes: 'Morning routine, then physio exercises: 10 sit-to-stands with one rest.',
        invoice: { invoiceNumber: 'INV-1038', amountCents: 13940 },
      },
      {
        notes: 'Assisted with shower and dressing. Changed the bed linen.',
        photos: ['lounge'],
        amendments: [
          {
            field: 'notes',
            newValue:
              'Assisted with shower and dressing. Changed the bed linen. Redness on left heel; told her daughter.',
            reason: 'Left out the skin check',
          },
        ],
      },
      {
        notes: 'Tired after a poor night. Wash at the basin instead of a shower.',
        isSigned: false,
        unsignedReason: 'Asleep when I left',
      },
    ],
  },
  {
    ...OUTING,
    weekdays: [2],
    billing: { ...buildBilling('04_104_0125_6_1', 6800), distanceM: 12_500 },
  },
  {
    ...OUTING,
    weekdays: [6],
    billing: { ...buildBilling('04_105_0125_6_1', 9500), distanceM: 18_000 },
  },
  {
    clientIndex: 3,
    weekdays: [4],
    startTime: '10:00',
    durationMin: 120,
    serviceType: 'Yard maintenance',
    billing: buildBilling(undefined, 5500),
    variants: [
      {
        notes: 'Mowed the lawn and cleared the side path of leaves.',
        location: 'denied',
        isSigned: true,
      },
      {
        notes: 'Pruned the roses and put the green bin out for collection.',
        photos: ['garden'],
        isSigned: true,
      },
    ],
  },
];

const LAST_MONDAY = getWeekRange(getDateDaysAgo(0), -1).fromDate;

// No weekly visit runs at this hour, so these sessions get no overlap flag.
const [TUESDAY_AT, WEDNESDAY_AT, THURSDAY_AT] = [1, 2, 3].map((dayCount) =>
  getInstant(addDays(LAST_MONDAY, dayCount), '17:00'),
);
const EXTRA_VISIT = { ...SELF_CARE, durationMin: 60 };

const EXTRA_SESSIONS = [
  {
    ...EXTRA_VISIT,
    startAt: TUESDAY_AT,
    notes: 'Evening wash and change of clothes. Margaret was steady again by the time I left.',
    isSigned: true,
    incident: {
      description: 'Margaret slipped at the basin and grazed her left forearm on the towel rail.',
      actionTaken: 'Helped her to a chair and checked the graze. Put the bath mat back in place.',
      peopleTold: 'Her daughter Siobhan, by phone at 5:30 pm.',
    },
  },
  {
    ...EXTRA_VISIT,
    clientIndex: 1,
    startAt: WEDNESDAY_AT,
    location: null,
    notes: 'Knocked and rang twice. Linh texted that Thanh was at the doctor.',
    noShow: {
      kind: 'no_show',
      reason: 'health',
      isAtDoor: false,
      recordedAt: addMinutes(WEDNESDAY_AT, 20),
    },
  },
  {
    ...EXTRA_VISIT,
    startAt: THURSDAY_AT,
    location: null,
    notes: 'Evening wash and change of clothes. The graze on her forearm is healing well.',
    enteredLater: { reason: 'Phone battery was flat', recordedAt: addMinutes(THURSDAY_AT, 61) },
  },
];

/** An independent NDIS support worker on the Pro plan, with five weeks of visits. */
export const workerAccount = {
  email: 'worker@example.com',
  name: 'Priya Sharma',
  businessName: 'Priya Sharma Support Services',
  abn: '51824753556',
  sector: 'ndis',
  plan: 'pro',
  clients: CLIENTS,
  sessions: [...expandWeeklyRoster(WEEKLY_VISITS, 35), ...EXTRA_SESSIONS].sort(compareStartTimes),
};
