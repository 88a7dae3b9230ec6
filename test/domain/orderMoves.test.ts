import { describe, expect, test } from 'vitest';
import { getDefaultDueDate, getDueState } from '../../domain/dueDates';
import { findMove, ORDER_STATUSES } from '../../domain/orderMoves';
import { CATEGORIES } from '../../domain/shops';
import { listExpectedMoves } from '../support/expectedOrderMoves';

const ACCEPTED_TO_READY = [
  'accepted',
  'fabric_selection',
  'cutting',
  'stitching',
  'fitting',
  'ready',
];

function listAllowedMoves(order, actors) {
  return actors
    .flatMap((actor) =>
      ORDER_STATUSES.flatMap((status) =>
        ORDER_STATUSES.filter((target) => findMove({ ...order, status }, actor, target)).map(
          (target) => `${actor}: ${status} > ${target}`,
        ),
      ),
    )
    .sort();
}

describe.each(CATEGORIES)('an order for %s', (category) => {
  test('allows its parties exactly the expected moves', () => {
    const moves = listAllowedMoves({ category, isCustomerDeleted: false }, ['customer', 'shop']);
    expect(moves).toEqual(listExpectedMoves(category));
  });

  test('also lets the shop cancel after acceptance once the customer is deleted', () => {
    const extraMoves = listAllowedMoves({ category, isCustomerDeleted: true }, ['shop']).filter(
      (move) => !listExpectedMoves(category).includes(move),
    );
    expect(extraMoves).toEqual(
      ACCEPTED_TO_READY.map((status) => `shop: ${status} > cancelled`).sort(),
    );
  });

  test('lets the operator only cancel, and only while it is active', () => {
    const expected = ['requested', 'quoted', ...ACCEPTED_TO_READY].map(
      (status) => `operator: ${status} > cancelled`,
    );
    expect(listAllowedMoves({ category, isCustomerDeleted: false }, ['operator'])).toEqual(
      expected.sort(),
    );
  });
});

test.each([
  ['stitching', '2027-03-09', 'overdue'],
  ['stitching', '2027-03-10', 'due_soon'],
  ['stitching', '2027-03-13', 'due_soon'],
  ['stitching', '2027-03-14', 'on_schedule'],
  ['stitching', null, undefined],
  ['ready', '2027-03-09', undefined],
])('on 10 March, a %s order due %s is %s', (status, dueDate, expectedUrgency) => {
  expect(getDueState({ status, dueDate }, '2027-03-10')?.urgency).toBe(expectedUrgency);
});

test.each([
  [{ dueDate: null, wantedBy: '2027-03-12' }, '2027-03-12'],
  [{ dueDate: null, wantedBy: '2027-03-09' }, null],
  [{ dueDate: '2027-03-20', wantedBy: '2027-03-12' }, '2027-03-20'],
])('on 10 March, the default due date of %j is %s', (order, expected) => {
  expect(getDefaultDueDate(order, '2027-03-10')).toBe(expected);
});
