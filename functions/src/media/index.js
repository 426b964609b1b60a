import { onCall, onRequest } from 'firebase-functions/v2/https';
import { URL_SIGNING_KEY } from '../common/parameters';
import { handleDownload, issueDownloadUrl } from './download';
import { handleUpload } from './upload';
import { issueUploadUrl } from './uploadUrl';

const options = { secrets: [URL_SIGNING_KEY] };

export const createUploadUrl = onCall(options, issueUploadUrl);
// Each request holds its whole body in memory.
export const uploadMedia = onRequest(
  { ...options, memory: '1GiB', concurrency: 20 },
  handleUpload,
);
export const getMediaUrl = onCall(options, issueDownloadUrl);
export const downloadMedia = onRequest(options, handleDownload);
