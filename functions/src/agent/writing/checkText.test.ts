import { MASTODON_LENGTH } from "@domain/lengthRule"
import { checkText } from "./checkText"

const check = (text, rules = {}) =>
  checkText(text, {
    businessName: "The Bread and Butter Company",
    language: "de",
    lengthRule: MASTODON_LENGTH,
    trustedSources: [],
    website: "https://www.lindner.de/",
    linkTag: "k3x",
    isUnwantedHashtag: () => false,
    ...rules,
  })
const textOf = (...input) => check(...input).accepted?.text

describe("repairs", () => {
  test.each([
    ["**Neu:** Brot für Kund*innen #regional", "Neu: Brot für Kund*innen #regional"],
    ["Für **Kund*innen** und *alle* _anderen_", "Für Kund*innen und alle anderen"],
    ["***Ganz*** `frisch`, __wirklich__", "Ganz frisch, wirklich"],
    ["## Neu\n> Brot\n* Roggen\n* Dinkel", "Neu\nBrot\n- Roggen\n- Dinkel"],
    ["Brot&#10;Dazu", "Brot\nDazu"],
    ["Brot<p>4 Sorten", "Brot\n\n4 Sorten"],
    ["Bro\u0308tchen", "Brötchen"],
    ["```text\nBrot\n```", "Brot"],
    ["<p>Kaffee &amp; <b>Kuchen</b></p><p>f&uuml;r dich</p>", "Kaffee & Kuchen\n\nfür dich"],
    ["„Brot ist da.“", "Brot ist da."],
    ["Hier ist dein Beitrag:\n\nBrot ist da.", "Brot ist da."],
    ["Brot\\n\\nKuchen", "Brot\n\nKuchen"],
    [" Brot \u202e\u0000 \r\n\n\n\nKuchen ", "Brot\n\nKuchen"],
    ["[Zur Karte](https://lindner.de)", "Zur Karte https://lindner.de/?np=k3x"],
  ])("%j", (written, repaired) => {
    expect(textOf(written)).toBe(repaired)
  })

  test.each([
    "Kund*innen und Mitarbeiter*innen, Bäcker_innen und Leser_innen",
    "#regional ist unser Brot & Butter",
    "2*3*4 Brote, 5 * 6 * 7 Brezeln <3",
    "Danke @_anna_ für https://blog.example/_a_/b_c_d?x=1&copy=2",
    "„Gut“, sagt sie, „sehr gut“",
    "Unser Team 👩‍🍳",
    "Brot 3 €*, Kuchen 4 €*\n* nur im Laden",
    "Brot* und Kuchen**\n* vom Vortag\n** nur im Laden",
    "> 50 Sorten\n# 1 im Viertel",
    'Die Pizza misst 12"',
    "Süß (und salzig): 5 µm dünn, > 3 und < 5",
  ])("leave %j as it is", (text) => {
    expect(textOf(text)).toBe(text)
  })
})

describe("faults", () => {
  test.each([
    ["", /empty/],
    ["#Brot https://lindner.de", /empty/],
    ['{"text": "Frisches Br', /JSON/],
    ['Brot", "picture": 0}', /JSON/],
    ["Brot<|im_end|>", /markup/],
    ["Besuch uns in [Stadt]!", /placeholder/],
    ["Mehr unter {{link}}", /placeholder/],
    ["Als KI kann ich kein Brot essen.", /Write as the business/],
    ["Fresh sourdough, baked daily in Leipzig.", /in German/],
    ["Fresh sourdough, baked daily. #Brot #Bäckerei", /in German/],
    ["Notre pain est cuit tous les matins.", /in German/],
    ["每天早上我们都在店里烤新鲜的面包", /another script/],
    ["Unser Brot ist свежий und gut.", /another script/],
    ['Komm vorbei."}', /JSON/],
    ['Komm vorbei."', /JSON/],
    ["Komm vorbei. }", /JSON/],
    ["Br\\u00f6tchen", /escapes/],
    ["Br\ufffdtchen", /broken/],
    ["Br\u0002tchen", /broken/],
    ["BrÃ¶tchen", /broken/],
    ["Brot</s>", /markup/],
    ["Brot<｜end▁of▁sentence｜>", /markup/],
    ["Brot<end_of_turn>", /markup/],
    ["Brot ~~4 €~~ 3 €", /markup/],
    ["Brot <del>4 €</del> 3 €", /markup/],
    ["Brot 4<sup>50</sup> €", /markup/],
    ["<span>Menü 1</span><span>9 €</span>", /markup/],
    ["<think>Was nur?</think>Brot", /reasoning/],
    ["[THINK]Ich schreibe über Brot", /reasoning/],
    ["◁think▷Hm◁/think▷ Brot", /reasoning/],
    ["Brot ist da. (12 Zeichen)", /reasoning/],
    [
      "[Der Inhaber möchte einen Beitrag über Brot, also schreibe ich einen. Brot ist da.",
      /in brackets/,
    ],
    ["Übermorgen haben wir zu.", /"Übermorgen".*Name the weekday/],
    ["Nächste Woche gibt es Torte.", /Name the weekday/],
  ])("%j", (written, fault) => {
    expect(check(written).fault).toMatch(fault)
  })

  test.each([
    "Happy Weekend!",
    "Heute gibt es bei uns frische Crêpes mit Zimt und Zucker. Komm doch vorbei, wir freuen uns auf dich!",
    "Pain au chocolat, Café au lait",
    "Cold Brew, Flat White, Cheesecake: alles da.",
    "Coffee to go, jetzt auch vegan",
    "Neu bei The Bread and Butter Company",
  ])("%j is not certainly in another language", (text) => {
    expect(textOf(text)).toBe(text)
  })

  test.each([
    ["Frisches Sauerteigbrot, täglich gebacken in Leeds.", /in English/],
    ["KOMM VORBEI, WIR FREUEN UNS", /in English/],
    ["Try our Schwarzwälder Kirschtorte and Käsespätzle at Zum Löwen.", /^$/],
    ["Fresh sourdough, baked daily in Leipzig.", /^$/],
  ])("where English is wanted, %j gives %s", (text, fault) => {
    expect(check(text, { language: "en" }).fault ?? "").toMatch(fault)
  })

  test.each([
    ["Unser Brot ist billig.", "billig"],
    ["Die BILLIGSTEN Brötchen", "BILLIGSTEN"],
    ["Brot #billig", "billig"],
    ["Kaffee to-go für dich", "to-go"],
    ["Süsses für dich", "Süsses"],
    ["Brot 🔥", "🔥"],
  ])("%j breaks a rule with %j", (text, word) => {
    const rules = { forbiddenWords: ["Billig", "to go", "süß", "🔥", "ei", " ", "(.*"] }
    expect(check(text, rules).fault).toContain(`"${word}", which the owner forbids`)
    expect(textOf("Ein Eis, das wir zubilligen", rules)).toBeDefined()
  })

  test("the owner's 'today' is asked for again only where the post goes out on another day", () => {
    const on = (goesOutOn) =>
      check("Heute gibt es Torte.", { days: { relativeTo: "2027-01-07", goesOutOn } })
    expect(on("2027-01-07").accepted.flags).toEqual([])
    expect(on("2027-01-08").fault).toMatch(/"Heute"/)
  })

  test("the length counts as on the channel, with the mention and the link, and nothing is cut", () => {
    const written = (letters) => `${"a".repeat(letters)} lindner.de`
    const rules = { replyTo: "@anna@town.example", language: undefined }
    expect(textOf(written(470), rules)).toHaveLength(516)
    expect(check(written(471), rules).fault).toMatch(/501 characters/)
  })

  test("brackets that the owner wrote are no placeholder", () => {
    expect(textOf("[Werbung] Brot!", { trustedSources: ["[Werbung] Brot ist da."] })).toBe(
      "[Werbung] Brot!",
    )
  })

  test("an earlier post with other hashtags and one new word is a repeat", () => {
    const earlier = "Unser Teig ruht die ganze Nacht, damit dein Frühstück nicht warten muss."
    const rules = { earlierTexts: [`${earlier} #Brot`] }
    expect(check(`Übrigens: ${earlier} #Leipzig`, rules).fault).toMatch(/repeated/)
    expect(check("Unser Teig ruht lange, und das schmeckt man.", rules).fault).toBeUndefined()
  })
})

test.each([
  ["Mehr auf lindner.de.", "Mehr auf https://lindner.de/?np=k3x."],
  [
    "Mehr (https://www.lindner.de/brot?a=1#oben)",
    "Mehr (https://www.lindner.de/brot?a=1&np=k3x#oben)",
  ],
  ["Mehr: https://lindner.de/?np=old", "Mehr: https://lindner.de/?np=k3x"],
  ["Post an info@lindner.de", "Post an info@lindner.de"],
  ["Nicht https://lindner.de.evil.com/", "Nicht https://lindner.de.evil.com/"],
])("only links to the owner's site get the tag: %s", (written, tagged) => {
  expect(textOf(written)).toBe(tagged)
})

test("a tagged link keeps its umlauts", () => {
  const rules = { website: "https://xn--bckerei-mller-bfb28a.de/" }
  expect(textOf("Mehr auf bäckerei-müller.de/brötchen", rules)).toBe(
    "Mehr auf https://bäckerei-müller.de/brötchen?np=k3x",
  )
  expect(check("Mehr auf https://bäckerei-müller.de", rules).accepted.flags).toEqual([])
})

test.each([
  ["Ja, gern.", "@anna@town.example Ja, gern."],
  ["Ja, @Anna.", "Ja, @anna@town.example."],
  ["@annabel Ja.", "@anna@town.example @annabel Ja."],
])("a reply holds its author's full handle: %s", (written, addressed) => {
  expect(textOf(written, { replyTo: "@anna@town.example" })).toBe(addressed)
})

test("the owner's home page is vouched for, but not a page that the model made up", () => {
  expect(check("Siehe lindner.de und lindner.de/aktion").accepted.flags).toEqual([
    { type: "link", text: "https://lindner.de/aktion?np=k3x" },
  ])
})
