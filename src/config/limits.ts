export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_FILE_MEGABYTES = 20;
export const MAX_LABEL_LENGTH = 4000;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_NAME_LENGTH = 80;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const SIGN_IN_CODE_LENGTH = 6;
