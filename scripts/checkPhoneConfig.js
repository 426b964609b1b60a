import { z } from 'zod';
import phoneConfig from '../phone.config.json';

const phoneConfigSchema = z.strictObject({
  firebase: z.object({
    apiKey: z.string().regex(/^\S+$/, "expected the project's Web API key"),
    projectId: z
      .string()
      .regex(
        /^(?!demo-)[a-z][a-z0-9-]{4,28}[a-z0-9]$/,
        'expected the id of a deployed Firebase project',
      ),
  }),
  googleMapsApiKey: z.string().optional(),
});

/** Returns why `config` cannot be released, or null. */
export function getPhoneConfigError(config) {
  const { error } = phoneConfigSchema.safeParse(config);
  if (!error) {
    return null;
  }
  return `A release build needs your Firebase project in phone.config.json; see docs/phone-builds.md.\n${z.prettifyError(error)}`;
}

// Gradle and Xcode run this file before a release build. Xcode lists lines that start with "error:".
if (require.main === module) {
  const message = getPhoneConfigError(phoneConfig);
  if (message) {
    console.error(`error: ${message}`);
    process.exitCode = 1;
  }
}
