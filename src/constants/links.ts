/** With a screen's link path after it, this opens that screen from a widget or a notification. */
export const LINK_PREFIX = 'daymark://';
