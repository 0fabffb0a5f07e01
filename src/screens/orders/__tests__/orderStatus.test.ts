import { listTimelineSteps } from '../orderStatus';

function describeSteps(laterStatuses, fields = {}) {
  const statuses = ['pending_payment', ...laterStatuses];
  const timeline = statuses.map(status => ({ status, createdAt: '2027-01-04T10:12:00Z' }));
  const steps = listTimelineSteps({ status: statuses.at(-1), timeline, ...fields });
  return steps.map(({ name, state }) => `${name}: ${state}`);
}

test('the timeline omits a decline that a later payment replaced', () => {
  expect(describeSteps(['payment_failed', 'pending_payment', 'paid', 'in_production'])).toEqual([
    'placed: complete',
    'paid: complete',
    'in_production: current',
    'shipped: upcoming',
    'delivered: upcoming',
  ]);
});

test('the timeline shows an unresolved payment as confirming', () => {
  expect(describeSteps([], { paymentPending: true })[1]).toBe('confirming: current');
});

test('the timeline of an uncharged order ends at its cancellation', () => {
  expect(describeSteps(['cancelled'])).toEqual(['placed: complete', 'cancelled: current']);
});

test.each([
  [null, 'refunding: upcoming'],
  ['2027-01-05T09:00:00Z', 'refunded: complete'],
])(
  'the timeline of a charged, cancelled order with refundedAt %s ends at %j',
  (refundedAt, expected) => {
    expect(describeSteps(['paid', 'cancelled'], { paymentRef: 'charge', refundedAt }).at(-1)).toBe(
      expected,
    );
  },
);
