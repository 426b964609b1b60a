import { FlashList } from '@shopify/flash-list';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../Components/Card';
import { DriverRow } from '../../Components/Fleet/DriverRow';
import { RefreshPill } from '../../Components/Fleet/RefreshPill';
import { Screen } from '../../Components/Screen';
import { SearchField } from '../../Components/SearchField';
import { TabHeader } from '../../Components/TabHeader';
import { filterByQuery } from '../../Domain/textSearch';
import { useFleetSummary } from '../../Hooks/useFleet';
import { useFormatters } from '../../Hooks/useFormatters';
import { useServerNowMs } from '../../Hooks/useServerNowMs';
import { SCREEN_MARGIN } from '../../Themes/metrics';
import { FleetCounters } from './FleetCounters';
import { FleetListHeader } from './FleetListHeader';
import { FleetListPlaceholder } from './FleetListPlaceholder';

// A refresh reorders the drivers. The list must not follow its first row to its new index.
const SCROLL_ANCHORING = { disabled: true };

export const FleetBoardScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const summary = useFleetSummary();
  const serverNowMs = useServerNowMs(summary);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState(null);

  const openCounter = counter =>
    navigation.navigate('CounterMissions', { counter });
  const openDriver = driver =>
    navigation.navigate('DriverMissions', { driverId: driver.id });

  const isSearching = query !== null;
  const counts = summary.data?.counts;
  const drivers = filterByQuery(
    counts?.total > 0 ? summary.data.drivers : [],
    query ?? '',
    driver => driver.displayName ?? '',
  );

  const renderDriver = ({ item: driver, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === drivers.length - 1}>
      <DriverRow
        driver={driver}
        serverNowMs={serverNowMs}
        onPress={openDriver}
      />
    </CardSegment>
  );

  return (
    <Screen>
      <TabHeader
        overline={upperFirst(
          formatWeekdayDate(summary.data?.workDate ?? serverNowMs),
        )}
        title={t('tabs.FleetBoard')}
        trailing={<RefreshPill resource={summary} />}
      >
        {!isSearching && counts?.total !== 0 && (
          <FleetCounters counts={counts} onOpenCounter={openCounter} />
        )}
      </TabHeader>
      {isSearching && (
        <SearchField
          placeholder={t('fleet.searchPlaceholder')}
          style={styles.search}
          value={query}
          onChangeText={setQuery}
          onClose={() => setQuery(null)}
        />
      )}
      <FlashList
        testID="driver-list"
        data={drivers}
        keyExtractor={driver => driver.id}
        renderItem={renderDriver}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshing={summary.refresh.isRunning}
        onRefresh={summary.refresh.run}
        ListHeaderComponent={
          isSearching ? null : (
            <FleetListHeader summary={summary} onSearch={() => setQuery('')} />
          )
        }
        ListEmptyComponent={
          <View
            style={counts?.total === 0 ? styles.emptyDay : styles.placeholder}
          >
            <FleetListPlaceholder summary={summary} isSearching={isSearching} />
          </View>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: 12 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  emptyDay: { paddingTop: '7%' },
  placeholder: { paddingTop: SCREEN_MARGIN },
});
