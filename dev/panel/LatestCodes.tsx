import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Card, CardHeader } from '../../src/components/Card';
import { useStyles } from '../../src/hooks/useStyles';
import { formatTime } from '../../src/utils/formatDate';
import { defineStyles } from '../../src/utils/theme';
import { fetchCodes } from './mailboxClient';

const SHOWN_CODE_COUNT = 3;

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  recipient: { flex: 1 },
}));

export function LatestCodes({ mailboxUrl }: { mailboxUrl: string }): ReactElement {
  const styles = useStyles(createStyles);
  const { data: codes = [] } = useQuery({
    queryKey: ['codes', mailboxUrl],
    queryFn: () => fetchCodes(mailboxUrl),
    refetchInterval: 1000,
    networkMode: 'always',
  });
  return (
    <Card>
      <CardHeader icon="mail-outline" title="Latest codes" />
      {codes.length === 0 && (
        <AppText variant="small" tone="inkSoft">
          Sign up with any e-mail or phone. Nothing is sent: the code shows here and in the
          terminal.
        </AppText>
      )}
      {codes.slice(0, SHOWN_CODE_COUNT).map(({ recipient, code, receivedAt }) => (
        <View key={`${recipient}/${receivedAt}`} style={styles.row}>
          <AppText variant="header" selectable>
            {code}
          </AppText>
          <AppText variant="caption" tone="inkSoft" numberOfLines={1} style={styles.recipient}>
            {recipient}
          </AppText>
          <AppText variant="footnote" tone="inkFaint">
            {formatTime(receivedAt)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
