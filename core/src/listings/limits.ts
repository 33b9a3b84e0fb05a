export const MAX_ACTIVE_LISTINGS = 20;
export const MAX_DRAFTS = 50;

export const MIN_TITLE_LENGTH = 5;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_FIRST_NAME_LENGTH = 40;

export const MAX_ROOM_COUNT = 10;
export const BATHROOM_STEP = 0.5;
