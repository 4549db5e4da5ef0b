export const MAX_ROW_COUNT = 20_000;
export const MAX_VALUE_LENGTH = 4_000;
export const MAX_QUANTITY = 999_999;
export const MAX_NOTE_LENGTH = 200;
export const MAX_NAME_LENGTH = 60;
