export const strategy = {
  written: "Wrote a strategy",
  revised: "Revised the strategy",
  reviewTask: "Read the proposed strategy",
  websiteUnreadable: "I couldn't read your website, so I'm working from your description.",
}
