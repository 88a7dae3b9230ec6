import { expect, test } from 'vitest';
import { buildTimelineRows } from '../../src/components/orders/timelineRows';

function summarizeRows(...entries) {
  const history = entries.map((entry) => ({ kind: 'status', ...entry }));
  return buildTimelineRows({ status: history.at(-1).status, history }).map(
    ({ title, marker }) => `${title}: ${marker}`,
  );
}

test('the history is followed by the stages still ahead', () => {
  expect(summarizeRows({ status: 'stitching' }, { status: 'fitting' })).toEqual([
    'Stitching: done',
    'Fitting: current',
    'Ready: upcoming',
    'Delivered: upcoming',
  ]);
});

test('a moved due date leaves its stage current', () => {
  expect(summarizeRows({ status: 'ready' }, { status: 'ready', kind: 'due_date' })).toEqual([
    'Ready: current',
    'Due date moved: update',
    'Delivered: upcoming',
  ]);
});

test('a second quote is a revision, also after added measurements', () => {
  const rows = summarizeRows(
    { status: 'quoted' },
    { status: 'quoted', kind: 'measurements' },
    { status: 'quoted' },
  );

  expect(rows.slice(0, 3)).toEqual([
    'Quoted: done',
    'Measurements added: update',
    'Quote revised: current',
  ]);
});

test('a declined order has no stages ahead', () => {
  expect(summarizeRows({ status: 'requested' }, { status: 'declined' })).toEqual([
    'Requested: done',
    'Declined: ended',
  ]);
});
