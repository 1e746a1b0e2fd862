import type { Phrasebook } from "./phrasebook"
import { postsEn } from "./postsEn"

export const en: Phrasebook = {
  posts: postsEn,
  audience: (people = "People", place) =>
    `${people}${place ? ` in and around ${place}` : ""} who would rather deal with a small business they know.`,
  tone: "Friendly, plain and to the point",
  hashtag: "SmallBusiness",
  adviceIntros: [
    "{business} here, with a tip that holds for {subject} and for much else.",
    "A lesson from everyday work with {subject} at {business}.",
    "No advert, just a tip from {business}.",
    "Something that {business} has learned from customers, and that holds wherever you go.",
  ],
  signOffs: [
    "Questions are always welcome.",
    "Curious? A short message is all it takes.",
    "Pass it on to someone who should know.",
    "More on that soon.",
    "Ask if you'd like to hear more.",
    "It's the little things that count.",
  ],
  invitations: [
    "There's more to say about that than fits in one post. What would you like to know first?",
    "It's quicker to explain than most people expect. Ask below, or next time you see us.",
    "Ever wondered about it? Send your question and you'll get a straight answer.",
  ],
  news: "News from {business}: {fact}",
  replies: {
    answer: [
      "Thanks for asking! {fact} Just say if you'd like to know more.",
      "Good question. {fact} Hope that helps!",
      "Glad you asked. {fact} Anything else, just shout.",
    ],
    willAsk: [
      "Thanks for asking! We'd rather check than guess, and will get back to you here.",
      "Good question. We'll find out and let you know here.",
    ],
    apology: [
      "Sorry about that, it's not how it should be. Could you send us a message with the details, so that we can look into it?",
      "Thank you for telling us, and sorry. Please message us with what happened and we'll look into it.",
    ],
    suggestion: [
      "{business} here, in case it helps. {fact} Happy to answer any questions.",
      "This is our line of work at {business}. {fact} Ask away if that's of any use.",
    ],
  },
  replyReasons: {
    answer: "They asked you directly, and your facts hold an answer.",
    willAsk: "They asked you directly. Your facts don't hold the answer, so add it if you can.",
    apology: "This is a public complaint, and a quick, calm answer shows that you care.",
    suggestion: "They are asking about something that you offer.",
    none: "There is nothing here that you could help with.",
  },
  friendly: {
    openers: ["Hello there!", "Hi, lovely to have you here!", "Hey, good to see you!"],
    closers: ["We'd love to hear from you 😊", "Have a lovely day 😊", "You're always welcome 😊"],
  },
  formal: {
    swaps: [
      [/\b(Hi|Hey|Hello there)\b[^.!?]*[.!?]/g, ""],
      [/\bThanks\b/g, "Thank you"],
      [/\bJust (ask|say)\b/g, "Please $1"],
      [/\bWant\b/g, "Would you like"],
      [/\bKnow someone\b/g, "Do you know someone"],
      [/\bBeen meaning\b/g, "Have you been meaning"],
      [/\b(?:Come|Drop|Pop|Swing) (?:by|in|round)\b/g, "Please visit us"],
      [/\b([Cc])an['’]t\b/g, "$1annot"],
      [/\b([Ww])on['’]t\b/g, "$1ill not"],
      [/\b([Ll])et['’]s\b/g, "$1et us"],
      [/n['’]t\b/g, " not"],
      [/['’]re\b/g, " are"],
      [/['’]ll\b/g, " will"],
      [/['’]ve\b/g, " have"],
      [/['’]d\b/g, " would"],
      [/\b(it|that|there|here|what|who)['’]s\b/gi, "$1 is"],
    ],
    tooCasual: /fair enough|just shout|ask away|lovely|that is the post|hope that helps/i,
    closers: [
      "We look forward to hearing from you.",
      "Please contact us with any questions.",
      "We would be pleased to assist you.",
    ],
  },
  questions: [
    "What would you like to know?",
    "What do you think?",
    "What has your experience been?",
  ],
}
