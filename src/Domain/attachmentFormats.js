export const ATTACHMENT_FORMATS = {
  photo: { mime: 'image/jpeg', extension: 'jpg' },
  signature: { mime: 'image/png', extension: 'png' },
  voice: { mime: 'audio/mp4', extension: 'm4a' },
};
