/** With a screen's link path after it, this opens that screen from a widget or a notification. */
export const LINK_PREFIX = 'daymark://';

/** Returns the link path of the screen for the visa rule with `ruleId`. */
export function getRulePath(ruleId: string): string {
  return `visas/rule/${encodeURIComponent(ruleId)}`;
}
