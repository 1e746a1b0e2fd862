import type { Place } from "@domain/place"
import { type Business, type SampleChannel, words } from "./business"

const mastodon: SampleChannel = {
  type: "mastodon",
  audience: "social",
  name: words("Mastodon", "Mastodon"),
  weekdays: [1, 3, 5],
  time: "07:30",
}

const byHand = (place: Place, name: string): SampleChannel => ({
  ...mastodon,
  type: "manual",
  place,
  name: words(name, name),
})
const instagram = byHand("instagram", "Instagram")
const facebook = byHand("facebook", "Facebook")
const forum: SampleChannel = {
  type: "manual",
  place: "forum",
  audience: "community",
  name: words("Neighbours' forum", "Nachbarschaftsforum"),
  weekdays: [],
  time: "18:00",
}

const loaf = {
  file: "loaf.jpg",
  alt: words("A rye loaf on a wooden board", "Ein Roggenbrot auf einem Holzbrett"),
}

const craft = words("How we bake", "Wie wir backen")
const counter = words("At the counter", "In der Theke")
const tips = words("Tips for home", "Tipps für zu Hause")

export const BAKERY: Business = {
  id: "bakery",
  handle: "lindner",
  color: "#7a3b1d",
  name: words("Bakery Lindner", "Bäckerei Lindner"),
  description: words(
    "A family bakery in Leipzig. We bake rye sourdough, rolls and cinnamon buns.",
    "Eine Familienbäckerei in Leipzig. Wir backen Roggenbrot, Brötchen und Zimtschnecken.",
  ),
  audience: words(
    "Neighbours and commuters who care how their bread is made",
    "Leute aus dem Viertel, die wissen wollen, wie ihr Brot entsteht",
  ),
  tone: words("Warm, plain and a little dry", "Warm, schlicht und ein bisschen trocken"),
  topics: [craft, counter, tips],
  facts: [
    words(
      "We open at 6:30 from Monday to Saturday.",
      "Wir öffnen von Montag bis Samstag um 6:30 Uhr.",
    ),
    words("Our rye sourdough has no wheat in it.", "Unser Roggenbrot kommt ohne Weizen aus."),
    words(
      "Our flour comes from a mill near Grimma.",
      "Unser Mehl kommt aus einer Mühle bei Grimma.",
    ),
    words("Every dough rests overnight.", "Jeder Teig ruht über Nacht."),
  ],
  hashtag: words("sourdough", "Sauerteig"),
  channels: [mastodon, instagram, facebook, forum],
  visitors: 38,
  history: [
    {
      channel: mastodon,
      topic: counter,
      alsoOn: [instagram, facebook],
      poster: words("The cinnamon buns are back", "Die Zimtschnecken sind zurück"),
      title: words("Cinnamon buns are back", "Zimtschnecken sind zurück"),
      text: words(
        "You asked, and kept asking. The cinnamon buns are back, and the first tray is still warm.",
        "Ihr habt gefragt, und zwar oft. Die Zimtschnecken sind zurück, das erste Blech ist noch warm.",
      ),
    },
    {
      channel: mastodon,
      title: words("Reply on freezing bread", "Antwort zum Einfrieren"),
      question: {
        handle: "jonas@social.example",
        text: words(
          "Can you freeze sourdough, or does that ruin it?",
          "Kann man Sauerteigbrot einfrieren, oder ist es dann hin?",
        ),
      },
      text: words(
        "@jonas@social.example It freezes well. Slice it first, and toast it straight from the freezer.",
        "@jonas@social.example Das geht gut. Schneide es vorher auf und toaste die Scheiben noch gefroren.",
      ),
    },
    {
      channel: mastodon,
      topic: craft,
      title: words("How we feed our starter", "So füttern wir den Sauerteig"),
      text: words(
        "Our oldest colleague lives in a bucket and eats twice a day: rye flour, water, nothing else. It has never missed a shift. #sourdough",
        "Unser ältester Kollege wohnt in einem Eimer und isst zweimal am Tag: Roggenmehl, Wasser, sonst nichts. Gefehlt hat er noch nie. #Sauerteig",
      ),
    },
    {
      channel: mastodon,
      topic: tips,
      title: words("Keeping bread fresh", "So bleibt Brot frisch"),
      text: words(
        "Keep your loaf out of the fridge, where it goes stale fastest. Cut side down on a board is all it needs.",
        "Brot gehört nicht in den Kühlschrank, dort wird es am schnellsten alt. Mit der Schnittfläche aufs Brett, mehr braucht es nicht.",
      ),
    },
    {
      channel: mastodon,
      topic: craft,
      title: words("Before the shop opens", "Bevor der Laden öffnet"),
      text: words(
        "The street is dark, the radio is on and the first loaves crackle as they cool. Our favourite hour.",
        "Die Straße ist dunkel, das Radio läuft, und die ersten Brote knistern beim Abkühlen. Unsere liebste Stunde.",
      ),
    },
    {
      channel: mastodon,
      topic: tips,
      title: words("Yesterday's rolls", "Brötchen von gestern"),
      text: words(
        "Yesterday's rolls: a splash of water, a few minutes in a hot oven, and nobody at the table will know.",
        "Brötchen von gestern: kurz anfeuchten, ein paar Minuten in den heißen Ofen, und am Tisch merkt es niemand.",
      ),
    },
    {
      channel: mastodon,
      topic: counter,
      title: words("Half loaves", "Halbe Brote"),
      text: words(
        "Living alone? We gladly cut any loaf in half. Just ask at the counter.",
        "Du wohnst allein? Wir schneiden jedes Brot gern durch. Frag einfach an der Theke.",
      ),
    },
  ],
  waiting: [
    {
      id: "rye-reply",
      inDays: 0,
      channel: mastodon,
      title: words("Reply on rye bread", "Antwort zum Roggenbrot"),
      question: {
        handle: "mara@social.example",
        text: words(
          "Where in Leipzig do I get a proper rye sourdough? Everything I find is half wheat.",
          "Wo bekomme ich in Leipzig ein richtiges Roggenbrot? Alles, was ich finde, ist zur Hälfte Weizen.",
        ),
      },
      text: words(
        "@mara@social.example We bake a pure rye sourdough every morning, with no wheat in the dough. Come by and try a slice before you decide.",
        "@mara@social.example Wir backen jeden Morgen reines Roggenbrot, ganz ohne Weizen. Komm vorbei und probier erst mal eine Scheibe.",
      ),
      reason: words(
        "Someone in your town is looking for the bread you are best known for.",
        "Jemand aus deiner Stadt sucht genau das Brot, für das ihr bekannt seid.",
      ),
      task: {
        title: words("Answer a question on rye bread", "Frage zum Roggenbrot beantworten"),
        minutes: 5,
      },
    },
    {
      id: "overnight-dough",
      inDays: 1,
      channel: mastodon,
      topic: craft,
      title: words("Overnight dough", "Teig über Nacht"),
      text: words(
        "Early morning, warm oven. Our dough rested all night so that your breakfast doesn't have to wait. #sourdough",
        "Früher Morgen, warmer Ofen. Unser Teig hat die ganze Nacht geruht, damit dein Frühstück nicht warten muss. #Sauerteig",
      ),
      reason: words(
        "Posts from the bakehouse brought the most visitors this month.",
        "Beiträge aus der Backstube haben in diesem Monat die meisten Besucher gebracht.",
      ),
      picture: loaf,
    },
  ],
  approved: [
    {
      id: "pure-rye",
      inDays: 2,
      channel: mastodon,
      alsoOn: [instagram, facebook],
      topic: counter,
      picture: loaf,
      title: words("Rye, no wheat", "Roggen ohne Weizen"),
      text: words(
        "Rye flour, water, salt and time. Our rye sourdough has no wheat in it. #sourdough",
        "Roggenmehl, Wasser, Salz und Zeit. Unser Roggenbrot kommt ohne Weizen aus. #Sauerteig",
      ),
      reason: words("People keep asking what is in it.", "Danach wird an der Theke oft gefragt."),
    },
  ],
  notes: [
    {
      kind: "closed",
      inDays: 5,
      text: words(
        "We're closed, the oven is being serviced.",
        "Wir haben zu, der Ofen wird gewartet.",
      ),
    },
  ],
  ideas: [
    words("Where our flour grows", "Wo unser Mehl wächst"),
    words("Why rye needs sourdough", "Warum Roggen Sauerteig braucht"),
  ],
  lesson: words(
    "Posts on how you bake bring the most visitors, so the agent plans more of them.",
    "Beiträge übers Backen bringen die meisten Besucher, deshalb plant der Agent mehr davon.",
  ),
}
