import { useSelector } from 'react-redux';
import { selectAccount, selectSession } from '../Redux/sessionSlice';

export const useSession = () => useSelector(selectSession);

/** Returns `{ email, user, employer }`. Only for signed-in screens. */
export const useAccount = () => useSelector(selectAccount);
