export const FREE_REPORT_LIMIT = 5;

/** Returns whether the cached `user` is Pro at `now`, so that a plan also lapses offline. */
export function hasProPlan({ plan, proExpiresAt }, now) {
  return plan === "pro" && (proExpiresAt ?? Infinity) > now;
}

/** `reportCount` counts the user's own non-deleted reports. */
export function canAddReport({ isPro, reportCount }) {
  return isPro || reportCount < FREE_REPORT_LIMIT;
}
