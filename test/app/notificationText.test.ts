import { expect, test } from 'vitest';
import { formatNotificationBody } from '../../src/utils/notificationText';
import { isRightToLeft } from '../../src/utils/textDirection';

test('an English notification that starts with an Urdu name runs left to right', () => {
  const notification = { kind: 'order_status', body: 'ثنا accepted your quote of Rs 2,500.' };
  expect(isRightToLeft(formatNotificationBody(notification))).toBe(false);
});

test('a reply written in Urdu runs right to left', () => {
  const notification = { kind: 'review_reply', body: 'بہت شکریہ' };
  expect(isRightToLeft(formatNotificationBody(notification))).toBe(true);
});
