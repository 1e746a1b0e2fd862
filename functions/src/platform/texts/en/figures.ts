export const figures = {
  updateFailed: "I couldn't update the figures, and I'll keep trying.",
}
