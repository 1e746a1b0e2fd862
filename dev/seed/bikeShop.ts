import { type Business, type SampleChannel, words } from "./business"

const mastodon: SampleChannel = {
  type: "mastodon",
  audience: "social",
  name: words("Mastodon", "Mastodon"),
  weekdays: [2, 5],
  time: "17:30",
}
const forum: SampleChannel = {
  type: "webhook",
  place: "forum",
  audience: "community",
  name: words("Town forum", "Stadtforum"),
  weekdays: [6],
  time: "10:00",
}
const instagram: SampleChannel = {
  type: "manual",
  place: "instagram",
  audience: "social",
  name: words("Instagram", "Instagram"),
  weekdays: [0],
  time: "09:00",
}

const care = words("Bike care", "Fahrradpflege")
const workshop = words("In the workshop", "Aus der Werkstatt")

export const BIKE_SHOP: Business = {
  id: "bikes",
  handle: "kanalrad",
  color: "#14532d",
  name: words("Canal Cycles", "Kanalrad"),
  description: words(
    "A bike workshop in Leipzig. We offer repairs, inspections and second-hand bikes.",
    "Eine Fahrradwerkstatt in Leipzig. Wir bieten Reparaturen, Inspektionen und Gebrauchträder.",
  ),
  audience: words(
    "People who ride to work every day",
    "Leute, die täglich mit dem Rad zur Arbeit fahren",
  ),
  tone: words("Helpful and direct, with no jargon", "Hilfsbereit und direkt, ohne Fachjargon"),
  topics: [care, workshop],
  facts: [
    words("We fix flat tyres while you wait.", "Einen Platten flicken wir, während du wartest."),
    words("We call before any extra work.", "Vor jeder zusätzlichen Arbeit rufen wir an."),
    words("You can borrow a bike during a repair.", "Während der Reparatur gibt es ein Leihrad."),
  ],
  hashtag: words("cycling", "Fahrrad"),
  channels: [mastodon, forum, instagram],
  visitors: 17,
  history: [
    {
      channel: mastodon,
      topic: care,
      title: words("A quiet chain", "Eine leise Kette"),
      text: words(
        "A squeaky chain wants oil, but less than you think. One drop on each link, then wipe it nearly dry. #cycling",
        "Eine quietschende Kette will Öl, aber weniger, als du denkst. Ein Tropfen pro Glied, dann fast trocken wischen. #Fahrrad",
      ),
    },
    {
      channel: forum,
      topic: care,
      title: words("Buying a used bike", "Ein Gebrauchtrad kaufen"),
      text: words(
        "Three things to check on a used bike: that both wheels spin straight, that the frame has no cracks at the welds, and that the seller has a receipt.",
        "Drei Dinge, die ihr am Gebrauchtrad prüfen solltet: Laufen beide Räder rund? Sind die Schweißnähte ohne Risse? Gibt es einen Kaufbeleg?",
      ),
    },
    {
      channel: mastodon,
      title: words("Reply on squealing brakes", "Antwort zu lauten Bremsen"),
      question: {
        handle: "ines@social.example",
        text: words(
          "My brakes scream in the rain. Is that dangerous or just embarrassing?",
          "Meine Bremsen kreischen bei Regen. Ist das gefährlich oder nur peinlich?",
        ),
      },
      text: words(
        "@ines@social.example Usually just embarrassing. If they also squeal when dry, or bite less than before, have the pads checked.",
        "@ines@social.example Meistens nur peinlich. Wenn sie auch trocken quietschen oder schlechter greifen, lass die Beläge prüfen.",
      ),
    },
    {
      channel: mastodon,
      topic: workshop,
      title: words("Our loan bikes", "Unsere Leihräder"),
      text: words(
        "Your bike stays with us overnight? Take one of ours. They are not pretty, which is why they always come back.",
        "Dein Rad bleibt über Nacht bei uns? Nimm eins von unseren. Schön sind sie nicht, deshalb kommen sie immer zurück.",
      ),
    },
    {
      channel: forum,
      topic: care,
      title: words("Locking up well", "Richtig anschließen"),
      text: words(
        "Lock the frame, not just a wheel, to something that can't be lifted. And take a photo of your frame number today.",
        "Schließt den Rahmen an, nicht nur ein Laufrad, und zwar an etwas Festes. Und fotografiert heute noch eure Rahmennummer.",
      ),
    },
    {
      channel: mastodon,
      topic: workshop,
      title: words("Found in a tyre", "Im Reifen gefunden"),
      text: words(
        "Pulled out of tyres lately: glass, a staple, a thorn and one earring. The earring is waiting at the counter.",
        "Zuletzt aus Reifen gezogen: Glas, eine Heftklammer, ein Dorn und ein Ohrring. Der Ohrring wartet am Tresen.",
      ),
    },
  ],
  waiting: [
    {
      id: "lights",
      inDays: 1,
      channel: mastodon,
      topic: care,
      title: words("Check your lights", "Prüf dein Licht"),
      text: words(
        "When did you last see your own rear light? Have a look before you ride. If it stays dark, roll by and we'll find the loose wire. #cycling",
        "Wann hast du zuletzt dein eigenes Rücklicht gesehen? Schau vor der Fahrt nach. Bleibt es dunkel, finden wir das lose Kabel. #Fahrrad",
      ),
      reason: words(
        "Short care tips get the most reactions on this channel.",
        "Kurze Pflegetipps bekommen auf diesem Kanal die meisten Reaktionen.",
      ),
    },
    {
      id: "tyre-pressure",
      inDays: 2,
      channel: forum,
      topic: care,
      title: words("Fewer flat tyres", "Seltener einen Platten"),
      text: words(
        "Most flat tyres we see start with too little air. The right pressure is printed on the side of the tyre, and a floor pump from 25 € soon pays for itself.",
        "Die meisten Platten beginnen mit zu wenig Luft. Der richtige Druck steht auf der Reifenflanke, und eine Standpumpe ab 25 € macht sich schnell bezahlt.",
      ),

      reason: words(
        "The forum's readers like advice that they can use at home.",
        "Im Forum kommen Tipps gut an, die man zu Hause umsetzen kann.",
      ),
      task: { title: words("Review the forum post", "Forumsbeitrag prüfen"), minutes: 5 },
    },
    {
      id: "second-life",
      inDays: 3,
      channel: instagram,
      poster: words("Every bike deserves a second life", "Jedes Rad verdient ein zweites Leben"),
      topic: workshop,
      title: words("A second life", "Ein zweites Leben"),
      text: words(
        "It came in with a rusty chain and a spider in the bell. It leaves with new brakes and many good years ahead. The spider stays with us.",
        "Es kam mit rostiger Kette und einer Spinne in der Klingel. Es geht mit neuen Bremsen und vielen guten Jahren vor sich. Die Spinne bleibt bei uns.",
      ),
      reason: words(
        "Your second-hand bikes have not had a post in four weeks.",
        "Eure Gebrauchträder hatten seit vier Wochen keinen Beitrag.",
      ),
    },
  ],
  approved: [],
  notes: [],
  ideas: [
    words("The right saddle height", "Die richtige Sattelhöhe"),
    words("What an inspection covers", "Was zur Inspektion gehört"),
    words("Riding in the rain", "Radfahren bei Regen"),
  ],
  lesson: words(
    "You asked for shorter texts three times, so the agent now writes shorter ones.",
    "Du wolltest dreimal kürzere Texte, deshalb schreibt der Agent jetzt kürzer.",
  ),
}
