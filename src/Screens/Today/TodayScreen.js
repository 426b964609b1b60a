import { FlashList } from '@shopify/flash-list';
import partition from 'lodash/partition';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../Components/EmptyState';
import { MissionCard } from '../../Components/Mission/MissionCard';
import { Screen } from '../../Components/Screen';
import { SearchField } from '../../Components/SearchField';
import { findCurrentMission } from '../../Domain/missionListing';
import { isClosedStatus, isMissionLate } from '../../Domain/missionStatus';
import { filterByQuery } from '../../Domain/textSearch';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useListedMissions } from '../../Hooks/useMissions';
import { useNowMs } from '../../Hooks/useNowMs';
import { useControllers } from '../../Hooks/useRuntime';
import { SCREEN_MARGIN } from '../../Themes/metrics';
import { TodayActions } from './TodayActions';
import { TodayHeader } from './TodayHeader';
import { TodayListHeader } from './TodayListHeader';

// The list must stay at its top when the finished missions are shown above the open ones.
const SCROLL_ANCHORING = { disabled: true };

const getMissionText = mission =>
  `${mission.sequence} ${mission.customerName} ${mission.address}`;

export const TodayScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { sync } = useControllers();
  const missions = useListedMissions();
  const nowMs = useNowMs();
  /** Null while the search field is closed. */
  const [query, setQuery] = useState(null);
  const [showsFinished, setShowsFinished] = useState(false);

  const refresh = useAsyncAction(sync.refreshRoute);
  const openMission = useCallback(
    missionId => navigation.navigate('MissionDetail', { missionId }),
    [navigation],
  );

  const isSearching = query !== null;
  const [finishedMissions, openMissions] = partition(missions, ({ status }) =>
    isClosedStatus(status),
  );
  const currentMission = findCurrentMission(openMissions);
  const browsedMissions = showsFinished ? missions : openMissions;

  const renderMission = ({ item: mission }) => (
    <View style={styles.row}>
      <MissionCard
        mission={mission}
        isLate={isMissionLate(mission, nowMs)}
        isCurrent={mission === currentMission}
        onPress={openMission}
      />
    </View>
  );

  return (
    <Screen>
      <TodayHeader
        missions={missions}
        currentMission={currentMission}
        nowMs={nowMs}
      />
      {isSearching && (
        <SearchField
          placeholder={t('today.searchPlaceholder')}
          style={styles.search}
          value={query}
          onChangeText={setQuery}
          onClose={() => setQuery(null)}
        />
      )}
      <FlashList
        data={
          isSearching
            ? filterByQuery(missions, query, getMissionText)
            : browsedMissions
        }
        keyExtractor={mission => mission.id}
        renderItem={renderMission}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        ListHeaderComponent={
          isSearching ? null : (
            <TodayListHeader
              finishedMissions={finishedMissions}
              openCount={openMissions.length}
              showsFinished={showsFinished}
              refresh={refresh}
              onToggleFinished={() => setShowsFinished(!showsFinished)}
              onSearch={() => setQuery('')}
            />
          )
        }
        ListEmptyComponent={
          isSearching ? (
            <EmptyState
              icon="magnify"
              title={t('today.noMatchTitle')}
              message={t('today.noMatchMessage')}
            />
          ) : null
        }
      />
      {currentMission && !isSearching && (
        <TodayActions mission={currentMission} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 12 },
  list: { paddingHorizontal: SCREEN_MARGIN },
  row: { paddingBottom: 12 },
});
