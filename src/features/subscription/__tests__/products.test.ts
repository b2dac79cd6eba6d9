import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';

import { getNextRenewalDate } from '../products';

const MONTHLY = 'terrapin_pro_monthly';

describe('getNextRenewalDate', () => {
  test.each([
    ['is one period after a new purchase', '2027-01-08', '2027-01-08', '2027-02-08'],
    ['skips the renewals before now', '2027-01-08', '2027-06-20', '2027-07-08'],
    ['skips a renewal at exactly now', '2027-01-08', '2027-02-08', '2027-03-08'],
    ['uses the last day of a shorter month', '2027-01-31', '2027-02-01', '2027-02-28'],
    ['follows the purchase when now precedes it', '2027-01-08', '2026-03-01', '2027-02-08'],
  ])('%s', (_title, purchaseDate, currentDate, expectedDate) => {
    const renewalDate = getNextRenewalDate(
      MONTHLY,
      new Date(`${purchaseDate}T12:00`),
      new Date(`${currentDate}T12:00`),
    );

    expect(renewalDate).toEqual(new Date(`${expectedDate}T12:00`));
  });

  test('counts in years for the yearly product', () => {
    const renewalDate = getNextRenewalDate(
      'terrapin_pro_yearly',
      new Date('2025-03-10T12:00'),
      new Date('2027-01-08T12:00'),
    );

    expect(renewalDate).toEqual(new Date('2027-03-10T12:00'));
  });

  test('is after now by at most one period, for any earlier purchase', () => {
    const now = new Date('2027-01-08T12:00');
    const purchaseDates = fc.date({ min: new Date(2020, 0), max: now, noInvalidDate: true });

    fc.assert(
      fc.property(purchaseDates, (purchasedAt) => {
        const renewalDate = getNextRenewalDate(MONTHLY, purchasedAt, now);

        expect(renewalDate.getTime()).toBeGreaterThan(now.getTime());
        expect(differenceInCalendarDays(renewalDate, now)).toBeLessThanOrEqual(31);
      }),
    );
  });
});
