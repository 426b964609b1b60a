import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { Touchable } from '../../Components/Touchable';
import { MIN_TARGET_SIZE } from '../../Themes/metrics';

export const TodayToolbar = ({
  finishedCount,
  openCount,
  showsFinished,
  refresh,
  onToggleFinished,
  onSearch,
}) => {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      {finishedCount > 0 ? (
        <Touchable
          aria-expanded={showsFinished}
          style={styles.summary}
          onPress={onToggleFinished}
        >
          <Icon name="check-circle" size={20} color="success" />
          <AppText variant="secondaryStrong" color="textSecondary">
            {t('today.finishedCount', { count: finishedCount })}
          </AppText>
          <Icon
            name={showsFinished ? 'chevron-up' : 'chevron-down'}
            size={20}
            color="textSecondary"
          />
        </Touchable>
      ) : (
        <View style={styles.summary}>
          <AppText variant="secondaryStrong" color="textSecondary">
            {t('common.missionCount', { count: openCount })}
          </AppText>
        </View>
      )}
      <IconButton
        icon="refresh"
        label={t('common.refresh')}
        disabled={refresh.isRunning}
        onPress={refresh.run}
      />
      <IconButton
        icon="magnify"
        label={t('common.search')}
        onPress={onSearch}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginVertical: 4, marginRight: -10 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
  },
});
