import { describeLastSession } from './sessionText';

import { i18n } from '@/locales';
import { collapseWhitespace } from '@test/text';

it.each([
  [{}, 'Personal care, Fri 8 Jan'],
  [{ isEnteredLater: true }, 'Personal care, Fri 8 Jan Entered later'],
  [{ noShowKind: 'no_show' }, 'No-show, Fri 8 Jan'],
])('describes a last session with %j', (fields, expected) => {
  const lastSession = { serviceType: 'Personal care', localDate: '2027-01-08', ...fields };

  expect(collapseWhitespace(describeLastSession(i18n.t, { lastSession }))).toBe(expected);
});
