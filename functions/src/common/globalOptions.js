import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/v2';
import { BACKEND_REGION } from '../../../src/Domain/region';

initializeApp();
setGlobalOptions({ region: BACKEND_REGION });
