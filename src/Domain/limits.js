// firestore.rules repeats the limits of driver-written records, because rules cannot import.
export const MAX_DOCUMENT_ID_LENGTH = 256;
export const MAX_REASON_LENGTH = 500;
export const MAX_CODE_LENGTH = 512;
export const MAX_ITEM_LABEL_LENGTH = 200;
export const MAX_FORM_FIELD_COUNT = 200;

export const MAX_ATTACHMENT_BYTES = 10_000_000;
export const MAX_PHOTO_COUNT = 20;
export const MAX_VOICE_NOTE_DURATION_S = 120;
export const MAX_SIGNER_NAME_LENGTH = 100;
export const MAX_SVG_PATH_LENGTH = 200_000;

export const MAX_ROUTE_LEG_COUNT = 40;
export const MIN_TILE_ZOOM = 5;
export const MAX_TILE_ZOOM = 17;
