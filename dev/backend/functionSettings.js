import path from 'node:path';
import {
  environment,
  MEDIA_DIRECTORY,
  ROOT_DIRECTORY,
} from './localEnvironment';

export const TOWN_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'town');

export const FUNCTION_PARAMETERS = {
  PUBLIC_FUNCTIONS_URL: environment.functionsUrl,
  MEDIA_DIRECTORY,
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(environment.ports.smtp),
  MAIL_FROM: 'no-reply@jalon.example',
  ROUTING_DATA_DIRECTORY: path.join(TOWN_DIRECTORY, 'routing'),
  MAP_TILES_PATH: path.join(TOWN_DIRECTORY, 'town.pmtiles'),
};

export const FUNCTION_SECRETS = {
  URL_SIGNING_KEY: 'development-url-signing-key-0123456789',
  SMTP_USER: 'development',
  SMTP_PASSWORD: 'development',
};
