import { shallowEqual, useSelector } from 'react-redux';
import {
  selectDetailsByMissionId,
  selectListedMissions,
  selectMalformedMissionCount,
  selectMission,
  selectMissionDetails,
  selectMissionsById,
  selectRouteChanges,
} from '../Redux/missionsSlice';
import { useNowMs } from './useNowMs';

/** The missions on Today, in route order. */
export const useListedMissions = () => {
  const nowMs = useNowMs();
  return useSelector(state => selectListedMissions(state, nowMs), shallowEqual);
};

/** Also returns a removed mission, with `deleted` set. */
export const useMission = missionId =>
  useSelector(state => selectMission(state, missionId));

export const useMissionDetails = missionId =>
  useSelector(state => selectMissionDetails(state, missionId));

export const useMissionsById = () => useSelector(selectMissionsById);

export const useDetailsByMissionId = () =>
  useSelector(selectDetailsByMissionId);

export const useRouteChanges = () => useSelector(selectRouteChanges);

export const useMalformedMissionCount = () =>
  useSelector(selectMalformedMissionCount);
