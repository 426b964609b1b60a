import { errors, jwtVerify, SignJWT } from 'jose';
import { PUBLIC_FUNCTIONS_URL, URL_SIGNING_KEY } from './parameters';

const SIGNING_ALGORITHM = 'HS256';

function getSigningKey() {
  return new TextEncoder().encode(URL_SIGNING_KEY.value());
}

/** Returns a URL of the HTTP function `functionName` that grants access to `subject` alone. */
export async function createSignedUrl({ functionName, subject, lifetimeS }) {
  const token = await new SignJWT()
    .setProtectedHeader({ alg: SIGNING_ALGORITHM })
    .setAudience(functionName)
    .setSubject(subject)
    .setExpirationTime(`${lifetimeS}s`)
    .sign(getSigningKey());
  return `${PUBLIC_FUNCTIONS_URL.value()}/${functionName}?token=${token}`;
}

/** Returns the subject of the request's token, or null when it is absent, invalid or expired. */
export async function readSignedSubject(request, functionName) {
  try {
    const { payload } = await jwtVerify(
      String(request.query.token),
      getSigningKey(),
      {
        algorithms: [SIGNING_ALGORITHM],
        audience: functionName,
      },
    );
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
