import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { ResourcePlaceholder } from '../../Components/Fleet/ResourcePlaceholder';

/** Says why the board lists no driver. */
export const FleetListPlaceholder = ({ summary, isSearching }) => {
  const { t } = useTranslation();

  if (!summary.data) {
    return <ResourcePlaceholder resource={summary} />;
  }
  if (isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title={t('fleet.noMatchTitle')}
        message={t('fleet.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="truck-outline"
      title={t('today.emptyTitle')}
      message={t('fleet.emptyMessage')}
    >
      <Button
        variant="secondary"
        icon="refresh"
        title={t('common.refresh')}
        isLoading={summary.refresh.isRunning}
        onPress={summary.refresh.run}
      />
    </EmptyState>
  );
};
