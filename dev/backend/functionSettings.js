import { TOWN_ROUTING_DIRECTORY, TOWN_TILES_PATH } from '../town/townPaths';
import { environment, MEDIA_DIRECTORY } from './localEnvironment';

export const FUNCTION_PARAMETERS = {
  PUBLIC_FUNCTIONS_URL: environment.functionsUrl,
  MEDIA_DIRECTORY,
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(environment.ports.smtp),
  MAIL_FROM: 'no-reply@jalon.example',
  ROUTING_DATA_DIRECTORY: TOWN_ROUTING_DIRECTORY,
  MAP_TILES_PATH: TOWN_TILES_PATH,
};

export const FUNCTION_SECRETS = {
  URL_SIGNING_KEY: 'development-url-signing-key-0123456789',
  SMTP_USER: 'development',
  SMTP_PASSWORD: 'development',
};
