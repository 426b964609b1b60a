import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../Components/EmptyState';
import { ResourcePlaceholder } from '../../Components/Fleet/ResourcePlaceholder';
import { StaleDataBanner } from '../../Components/Fleet/StaleDataBanner';
import { MissionCard } from '../../Components/Mission/MissionCard';
import { isMissionLate } from '../../Domain/missionStatus';
import { SCREEN_MARGIN } from '../../Themes/metrics';

// A mission that a refresh adds at the top must come into view.
const SCROLL_ANCHORING = { disabled: true };

/** The `missions` of a fleet `resource`, each opening its review. `emptyState` holds EmptyState props. */
export const FleetMissionList = ({
  resource,
  missions,
  header,
  emptyState,
  getCaption,
  ...listProps
}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  const openMission = useCallback(
    missionId => navigation.navigate('MissionReview', { missionId }),
    [navigation],
  );

  const isLoading = !resource.data && !resource.errorCode;
  const renderMission = ({ item: mission }) => (
    <View style={styles.row}>
      <MissionCard
        mission={mission}
        isLate={isMissionLate(mission, resource.data.listedAt)}
        caption={getCaption?.(mission)}
        onPress={openMission}
      />
    </View>
  );

  return (
    <FlashList
      testID="mission-list"
      data={missions}
      keyExtractor={mission => mission.id}
      renderItem={renderMission}
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshing={resource.refresh.isRunning}
      onRefresh={resource.refresh.run}
      ListHeaderComponent={
        <>
          <StaleDataBanner resource={resource} style={styles.notice} />
          {header && <View style={styles.row}>{header}</View>}
        </>
      }
      ListEmptyComponent={
        <View style={!isLoading && styles.message}>
          {resource.data ? (
            <EmptyState {...emptyState} />
          ) : (
            <ResourcePlaceholder resource={resource} />
          )}
        </View>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SCREEN_MARGIN },
  row: { paddingBottom: 12 },
  message: { paddingTop: '22%' },
  notice: { marginBottom: 12 },
});
