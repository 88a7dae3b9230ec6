import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Order } from '../../../domain/orders';
import { useStyles } from '../../hooks/useStyles';
import { formatDayAndTime } from '../../utils/formatDate';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { PhotoStrip } from '../photos/PhotoStrip';
import { StitchDivider } from '../StitchDivider';
import { buildTimelineRows, type TimelineMarker, type TimelineRow } from './timelineRows';

const MARKER_SIZE = 20;
const MARKER_ICONS: Record<TimelineMarker, IconName | null> = {
  done: 'checkmark',
  current: 'ellipse',
  upcoming: null,
  update: 'pencil',
  ended: 'close',
};

interface TimelineItemProps {
  row: TimelineRow;
  nextRow: TimelineRow | undefined;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  timeline: { gap: 0 },
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.brand },
  current: { backgroundColor: colors.clay, boxShadow: `0 0 0 4px ${colors.clayWash}` },
  upcoming: { borderWidth: 1, borderColor: colors.outline },
  update: { backgroundColor: colors.outline },
  ended: { backgroundColor: colors.critical },
  content: { flex: 1, gap: spacing.xs },
  spaced: { paddingBottom: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  note: { flex: 1 },
}));

function TimelineItem({
  row: { title, marker, terms, entry },
  nextRow,
}: TimelineItemProps): ReactElement {
  const styles = useStyles(createStyles);
  const icon = MARKER_ICONS[marker];
  return (
    <View role="listitem" style={styles.item}>
      <View style={styles.rail}>
        <View style={[styles.marker, styles[marker]]}>
          {icon && <Icon name={icon} size={marker === 'current' ? 9 : 12} tone="onSolid" />}
        </View>
        {nextRow && <StitchDivider vertical tone={nextRow.entry ? 'brand' : 'hairline'} />}
      </View>
      <View style={[styles.content, nextRow && styles.spaced]}>
        <View
          accessible
          accessibilityHint={entry ? undefined : 'Not reached yet'}
          style={styles.heading}
        >
          <AppText variant="small" weight="semibold" tone={entry ? 'ink' : 'inkFaint'}>
            {title}
          </AppText>
          {entry && (
            <AppText variant="caption" tone="inkFaint">
              {formatDayAndTime(entry.at)}
            </AppText>
          )}
        </View>
        {terms ? (
          <AppText variant="caption" tone="inkSoft">
            {terms}
          </AppText>
        ) : null}
        {entry?.photoUrl || entry?.note ? (
          <View style={styles.attachment}>
            {entry.photoUrl ? (
              <PhotoStrip paths={[entry.photoUrl]} label={`${title} photo`} size={48} isPrivate />
            ) : null}
            <AppText variant="caption" tone="inkSoft" style={styles.note}>
              {entry.note}
            </AppText>
          </View>
        ) : null}
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const styles = useStyles(createStyles);
  const rows = buildTimelineRows(order);
  return (
    <Card role="list" aria-label="Timeline" style={styles.timeline}>
      {rows.map((row, index) => (
        <TimelineItem key={index} row={row} nextRow={rows[index + 1]} />
      ))}
    </Card>
  );
}
