/** The least width and height of a control in the capture console, in points. */
export const CONSOLE_TARGET_SIZE = 64;
export const LINEUP_SIZE = 5;
export const PROMPT_TIMEOUT_MS = 7000;
