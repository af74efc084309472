/** An aged care worker who has used 7 of the Free plan's 10 sessions. */
export const freeAccount = {
  email: 'free@example.com',
  name: 'Liam Carter',
  sector: 'aged_care',
  plan: 'free',
  clients: [
    {
      name: 'Joan Fitzgerald',
      dob: '1938-05-09',
      address: '22 Ramsay Road, Five Dock NSW 2046',
      notes: 'Hard of hearing: knock loudly and face her when you speak.',
    },
    {
      name: 'Giuseppe Romano',
      dob: '1941-12-14',
      address: '5 Dalhousie Street, Haberfield NSW 2045',
    },
  ],
  sessions: [
    { daysAgo: 12, notes: 'Helped with showering and dressing. Skin intact, in good spirits.' },
    {
      daysAgo: 10,
      clientIndex: 1,
      serviceType: 'Transport',
      startTime: '13:15',
      durationMin: 95,
      notes: 'Drove to the podiatrist and collected scripts on the way home.',
    },
    {
      daysAgo: 8,
      serviceType: 'Domestic assistance',
      durationMin: 90,
      notes: 'Vacuumed, mopped the kitchen and hung out two loads of washing.',
    },
    {
      daysAgo: 6,
      clientIndex: 1,
      serviceType: 'Social support',
      startTime: '14:00',
      notes: 'Bocce at the club.',
    },
    {
      daysAgo: 5,
      durationMin: 60,
      location: 'inaccurate',
      notes: 'Morning routine. Reminded Joan to take her tablets with breakfast.',
    },
    {
      daysAgo: 3,
      clientIndex: 1,
      serviceType: 'Meals',
      startTime: '11:30',
      durationMin: 75,
      notes: 'Made minestrone and froze four portions, labelled with the date.',
    },
    {
      daysAgo: 1,
      durationMin: 65,
      notes: 'Shower and hair wash. Walked to the letterbox with her stick.',
    },
  ],
};
