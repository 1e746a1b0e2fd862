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
    ["<think>Was nur?</think>Brot", "Brot"],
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
    ["Fresh sourdough, baked daily. #Brot #Bäckerei", /in German/],
    ["Notre pain est cuit tous les matins.", /in German/],
    ["每天早上我们都在店里烤新鲜的面包", /in German/],
  ])("%j", (written, fault) => {
    expect(check(written).fault).toMatch(fault)
  })

  test.each([
    "Happy Weekend!",
    "Cold Brew, Flat White, Cheesecake: alles da.",
    "Coffee to go, jetzt auch vegan",
    "Neu bei The Bread and Butter Company",
  ])("%j is not certainly in another language", (text) => {
    expect(textOf(text)).toBe(text)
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
