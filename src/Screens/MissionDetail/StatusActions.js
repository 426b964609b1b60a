import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { listCompletionBlockers } from '../../Domain/missionCompletion';
import { getNextStatuses } from '../../Domain/missionStatus';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../Hooks/useIsNarrowScreen';
import { useControllers, useServices } from '../../Hooks/useRuntime';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';
import { BlockersSheet } from './BlockersSheet';
import { ReasonSheet } from './ReasonSheet';

// The next status takes the position of the pressed one, and a status cannot be undone.
const DOUBLE_TAP_TIMEOUT_MS = 400;

/** One button for each valid next status of an open mission. */
export const StatusActions = ({ mission, details }) => {
  const { t } = useTranslation();
  const { missions } = useControllers();
  const { clock, vibration } = useServices();
  const isNarrow = useIsNarrowScreen();
  const [showsBlockers, setShowsBlockers] = useState(false);
  /** 'partial' or 'failed' while the reason sheet is open. */
  const [reasonStatus, setReasonStatus] = useState(null);

  const [primaryStatus, ...reasonStatuses] = getNextStatuses(mission.status);
  const blockers = listCompletionBlockers(mission, details);

  const changeStatus = useAsyncAction(async (to, reason) => {
    await missions.changeStatus({ missionId: mission.id, to, reason });
    vibration.vibrate('success');
    await new Promise(resolve =>
      clock.setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS),
    );
  });

  const handlePrimaryPress = () => {
    if (primaryStatus === 'completed' && blockers.length > 0) {
      setShowsBlockers(true);
    } else {
      changeStatus.run(primaryStatus);
    }
  };

  const handleMarkPartial = () => {
    setShowsBlockers(false);
    setReasonStatus('partial');
  };

  return (
    <>
      <ButtonRow>
        {reasonStatuses.reverse().map(status => (
          <Button
            key={status}
            variant={STATUS_APPEARANCE[status].tone}
            title={t(`statusAction.${status}`)}
            style={BUTTON_WIDTHS.narrow}
            disabled={changeStatus.isRunning}
            onPress={() => setReasonStatus(status)}
          />
        ))}
        <Button
          icon={isNarrow ? null : STATUS_APPEARANCE[primaryStatus].icon}
          title={t(`statusAction.${primaryStatus}`)}
          style={BUTTON_WIDTHS.wide}
          disabled={changeStatus.isRunning}
          onPress={handlePrimaryPress}
        />
      </ButtonRow>
      {showsBlockers && (
        <BlockersSheet
          missionId={mission.id}
          blockers={blockers}
          onMarkPartial={handleMarkPartial}
          onClose={() => setShowsBlockers(false)}
        />
      )}
      {reasonStatus && (
        <ReasonSheet
          status={reasonStatus}
          onConfirm={reason => changeStatus.run(reasonStatus, reason)}
          onClose={() => setReasonStatus(null)}
        />
      )}
    </>
  );
};
