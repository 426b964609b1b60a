import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../Themes/metrics';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { EmptyState } from '../EmptyState';

const TITLE_WIDTHS = ['58%', '44%', '66%', '40%', '52%'];

const Skeleton = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('fleet.loading')}>
      <ListCard>
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.bar]} />
              <View style={[styles.line, styles.caption]} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
};

/** Stands for a fleet `resource` that has no data: a skeleton, or the failure with a retry. */
export const ResourcePlaceholder = ({ resource: { errorCode, refresh } }) => {
  const { t } = useTranslation();
  if (!errorCode) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon={errorCode === 'offline' ? 'cloud-off-outline' : 'cloud-alert'}
      tone="warning"
      title={t('fleet.loadFailedTitle')}
      message={t([`fleet.errors.${errorCode}`, `errors.${errorCode}`])}
    >
      <Button
        variant="secondary"
        icon="refresh"
        title={t('common.tryAgain')}
        isLoading={refresh.isRunning}
        onPress={refresh.run}
      />
    </EmptyState>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 18,
  },
  circle: {
    width: 44,
    height: 44,
    borderRadius: RADII.pill,
    backgroundColor: colors.neutralFill,
  },
  lines: { flex: 1, gap: 10 },
  line: {
    height: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.neutralFill,
  },
  bar: { height: 6 },
  caption: { width: '72%', height: 10 },
}));
