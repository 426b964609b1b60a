import { useSelector } from 'react-redux';
import {
  selectErrorCount,
  selectIsOnline,
  selectPendingCount,
} from '../Redux/syncSlice';

export const useSyncStatus = () => ({
  isOnline: useSelector(selectIsOnline),
  pendingCount: useSelector(selectPendingCount),
  errorCount: useSelector(selectErrorCount),
});
