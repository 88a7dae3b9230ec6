import { ACTIVE_STATUSES, ORDER_STAGES } from '../../../domain/orderMoves';
import type { Order, OrderHistoryEntry } from '../../../domain/orders';
import { formatRupees, STATUS_LABELS } from '../../../domain/orderText';
import { formatDate } from '../../utils/formatDate';

export type TimelineMarker = 'done' | 'current' | 'upcoming' | 'update' | 'ended';

export interface TimelineRow {
  title: string;
  marker: TimelineMarker;
  /** The price and due date that the entry set. */
  terms?: string;
  /** Absent on an upcoming stage. */
  entry?: OrderHistoryEntry;
}

function getEntryTitle(entry: OrderHistoryEntry, previous: OrderHistoryEntry | undefined): string {
  if (entry.kind === 'due_date') return 'Due date moved';
  if (entry.kind === 'measurements') return 'Measurements added';
  return entry.status === previous?.status ? 'Quote revised' : STATUS_LABELS[entry.status];
}

function getEntryMarker(entry: OrderHistoryEntry, isLatestMove: boolean): TimelineMarker {
  if (entry.kind !== 'status') return 'update';
  if (!isLatestMove || entry.status === 'delivered') return 'done';
  return ACTIVE_STATUSES.includes(entry.status) ? 'current' : 'ended';
}

function formatTerms({ quotePkr, dueDate }: OrderHistoryEntry): string {
  return [quotePkr && formatRupees(quotePkr), dueDate && `Due ${formatDate(dueDate)}`]
    .filter(Boolean)
    .join(' · ');
}

/** The order's history, followed by the stages still ahead of it. */
export function buildTimelineRows({
  status,
  history,
}: Pick<Order, 'status' | 'history'>): TimelineRow[] {
  const latestMove = history.findLast(({ kind }) => kind === 'status');
  const pastRows = history.map((entry, index) => ({
    title: getEntryTitle(entry, history[index - 1]),
    marker: getEntryMarker(entry, entry === latestMove),
    terms: formatTerms(entry),
    entry,
  }));
  const stageIndex = ACTIVE_STATUSES.indexOf(status);
  const upcomingStages = stageIndex === -1 ? [] : ORDER_STAGES.slice(stageIndex + 1);
  return [
    ...pastRows,
    ...upcomingStages.map((stage): TimelineRow => ({
      title: STATUS_LABELS[stage],
      marker: 'upcoming',
    })),
  ];
}
