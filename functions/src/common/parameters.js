import { defineSecret, defineString } from 'firebase-functions/params';

export const PUBLIC_FUNCTIONS_URL = defineString('PUBLIC_FUNCTIONS_URL', {
  description: 'Base URL of the HTTP functions, without a trailing slash',
});

export const MEDIA_DIRECTORY = defineString('MEDIA_DIRECTORY', {
  description: 'Mount point of the persistent media volume',
});

export const URL_SIGNING_KEY = defineSecret('URL_SIGNING_KEY');
