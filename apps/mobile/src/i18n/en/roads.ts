export const roads = {
  trip: { roads: '{{distance}} · {{duration}}', estimate: 'About {{distance}} · {{duration}}' },
  source: { roads: 'By road', estimate: 'Estimated from the straight line' },
  tolls: 'Has tolls',
  fare: 'About {{fare}}',
  noTariff: 'No tariff',
  calculating: 'Working out the trip…',
  overCap: 'This passes the cap of {{cap}} by about {{excess}}.',
  arrival: {
    pickup: 'Reaches the pickup at about {{time}}',
    destination: 'Reaches the destination at about {{time}}',
  },
  left: { roads: '{{distance}} to go by road', estimate: 'an estimated {{distance}} to go' },
  expected: 'Expected {{time}}',
  willBeLate: 'Will be late: {{time}}',
  byRoad: '{{duration}} by road',
  offered: 'No GPS measure. By road it is {{distance}}.',
};
