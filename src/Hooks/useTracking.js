import { useSelector } from 'react-redux';
import {
  selectTrackingPrompt,
  selectTrackingStatus,
} from '../Redux/trackingSlice';

export const useTrackingStatus = () => useSelector(selectTrackingStatus);

export const useTrackingPrompt = () => useSelector(selectTrackingPrompt);
