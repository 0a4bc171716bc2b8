/** The theme tone and icon of each report result and AQL verdict. */
export const RESULT_APPEARANCE = {
  pass: { tone: "success", icon: "checkmark-circle" },
  fail: { tone: "danger", icon: "close-circle" },
  pending: { tone: "accent", icon: "time" },
};
