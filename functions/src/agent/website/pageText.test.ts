import { parsePage } from "@functions/platform/html/htmlPage"
import { sharedPicture, shownPictures } from "./pagePictures"
import { pageText } from "./pageText"
import { passagesOf, textOf } from "./text/passages"

const SITE = "https://salon.example/"
const pageOf = (text: string, isCut = false) => parsePage({ url: SITE, text, isCut })!
const linesOf = (markup: string) => pageText(pageOf(markup)).lines.map(({ text }) => text)
const passages = (...pages: string[]) => passagesOf(pages.map((page) => pageText(pageOf(page))))
const each = (tag: string, ...texts: string[]) =>
  texts.map((text) => `<${tag}>${text}</${tag}>`).join("")
const jsonLd = (data: object) =>
  `<script type="application/ld+json">${JSON.stringify(data)}</script>`

const HOURS = ["Montag", "9–18 Uhr", "Dienstag", "9–18 Uhr", "Mittwoch", "geschlossen"]

test.each([
  each("p", ...HOURS),
  `<h2>Öffnungszeiten</h2>${each("div", ...HOURS)}<p>Bis bald</p>`,
  HOURS.join("<br>\r\n"),
  `<dl>${HOURS.map((text, at) => `<${at % 2 ? "dd" : "dt"}>${text}`).join("")}</dl>`,
  `<table>${HOURS.map((text, at) => `${at % 2 ? "" : "<tr>"}<td>${text}</td>`).join("")}</table>`,
  each("div", "Montag<br>Dienstag<br>Mittwoch", "9–18 Uhr<br>9–18 Uhr<br>geschlossen"),
  `<table><tr>${each("td", "Montag<br>Dienstag<br>Mittwoch", "9–18 Uhr<br>9–18 Uhr<br>geschlossen")}</table>`,
])("every day keeps its hours: %s", (markup) => {
  expect(linesOf(markup).join("\n")).toMatch(
    /^Montag 9–18 Uhr\nDienstag 9–18 Uhr\nMittwoch geschlossen$/m,
  )
})

test.each([
  ["Brot 4<sup>50</sup> €", "Brot 4,50 €"],
  ["Brot 4,<sup>50</sup>&nbsp;€", "Brot 4,50 €"],
  ["Brot 4<sup>,50 €</sup>", "Brot 4,50 €"],
  ["Brot 4 <sup>50</sup> €", "Brot 4,50 €"],
  ["Brot 4€<sup>50</sup>", "Brot 4,50 €"],
  ["Loaf <sup>£</sup>4<sup>50</sup>", "Loaf £4.50"],
  ['Brot <span>4</span><span class="price-cents">50</span> €', "Brot 4,50 €"],
  ["Montag 9<sup>00</sup>–18<sup>30</sup> Uhr", "Montag 9:00–18:30 Uhr"],
  ["Menü 1<sup>2,3</sup> 9 €", "Menü 1²,³ 9 €"],
  ["Fliesen 30 € pro m<sup>2</sup>", "Fliesen 30 € pro m²"],
  ["Schnitt <del>30 €</del> 24 €", "Schnitt 24 €"],
  ['Schnitt <span style="text-decoration: line-through">30 €</span> 24 €', "Schnitt 24 €"],
  ['<style>.a { text-decoration: line-through }</style>Cut <i class="a">£30</i> £24', "Cut £24"],
  ['Cut £24<p hidden>Cut £1</p><p style="DISPLAY:none">£2</p><b class="sr-only">£3</b>', "Cut £24"],
  ['<p class="hidden md:block">Cut £24</p>', "Cut £24"],
  ['<div role="tabpanel" hidden>Cut £24</div>', "Cut £24"],
  ["<style>@media print { .a { display: none } }</style><p class=a>Cut £24", "Cut £24"],
  ['Cut £24<div id="comments">A cut is £1 now!</div>', "Cut £24"],
  ["<span>Menü 1</span><span>9 €</span>", "Menü 1 · 9 €"],
  ["<p>Massage €25/30mins<br>€40/60mins</p>", "Massage €25/30mins €40/60mins"],
  ["Cut £1<!-- -->2", "Cut £12"],
  ["Menü 1<span>9 €</span>", "Menü 1 · 9 €"],
  ["<table><tr><td>Menü 1</td>\n<td>120 €</td></table>", "Menü 1 · 120 €"],
  ["<span>Burger</span><span>€ 13.90</span>", "Burger € 13.90"],
  [
    "<b>B</b>röt&shy;chen <span>0,</span><span>50 €</span><i>je Stück</i>",
    "Brötchen 0,50 € je Stück",
  ],
  ["<li><h3>Burger</h3><p>Mit Käse.</p><p>9 €</p></li>", "Burger, Mit Käse 9 €"],
  [
    "<li><div>Pizza</div><div><b>24 cm 7 €</b><b>28 cm 9 €</b></div></li>",
    "Pizza 24 cm 7 €; 28 cm 9 €",
  ],
  [each("li", each("p", "9 €", "Burger"), each("p", "4 €", "Pommes")), "9 € Burger\n4 € Pommes"],
  [each("p", "9 €", "Burger", "4 €", "Pommes"), "9 € Burger\n4 € Pommes"],
  ['<section id="cookies">Our cookies cost £2 each</section>', "Our cookies cost £2 each"],
])("%s reads as %j", (markup, text) => {
  expect(linesOf(markup).join("\n")).toBe(text)
})

const EMPTY_PAGES = [
  '<div class="cookie-banner">Wir und unsere Partner speichern Daten auf deinem Gerät.</div>',
  "<p>Diese Website verwendet Cookies.</p><a>Alle akzeptieren</a> <a>Ablehnen</a> <a>Mehr erfahren</a>",
  "<div><h2>Your choice</h2><p>We use cookies on this site.</p><p>You can change your mind at any time.</p><button>Fine</button></div>",
  '<noscript>You need to enable JavaScript to run this app.</noscript><div id="root"></div>',
  "<p>Bitte aktivieren Sie JavaScript in Ihrem Browser.</p>",
]

test.each(EMPTY_PAGES)("a page that shows only %s has just its title and description", (body) => {
  expect(passages(`<title>React App</title>${body}`)).toEqual([])
  expect(
    linesOf(
      `<title>Salon Mia</title><meta name="description" content="Cuts &amp; colour in Leeds">${body}`,
    ),
  ).toEqual(["Salon Mia", "Cuts & colour in Leeds"])
})

test("JSON-LD gives hours, address and contact, and broken JSON-LD harms nothing", () => {
  const salon = {
    "@type": "HairSalon",
    name: "Mia",
    telephone: "0341 123456",
    address: { streetAddress: "Ring 4", postalCode: "04109", addressLocality: "Leipzig" },
    openingHours: "Sa 09:00-13:00",
    openingHoursSpecification: [
      { dayOfWeek: ["https://schema.org/Monday", "Friday"], opens: "09:00:00", closes: "18:00" },
      { dayOfWeek: "Sunday", opens: "00:00", closes: "00:00" },
    ],
  }
  const page = `<script type="application/ld+json">{"a":</script><p>We love good hair.</p>${jsonLd({ "@graph": [null, salon] })}`
  expect(textOf(passages(page)).split("\n")).toEqual([
    "Mia",
    "Open Monday, Friday 09:00–18:00",
    "Closed Sunday",
    "Open Sa 09:00-13:00",
    "Address: Ring 4, 04109 Leipzig",
    "Phone: 0341 123456",
    "We love good hair.",
  ])
})

const DISHES = Array.from({ length: 2000 }, (_, at) => [
  `Gericht Nummer ${at} vom Grill`,
  `${at},50 €`,
])

test("hours below a long menu come first, and the cut parts no dish from its price or heading", () => {
  const [hours, ...menu] = passages(
    `<h2>Abends</h2>${each("p", ...DISHES.flat())}<h2>Küche</h2>${each("p", ...HOURS)}`,
  )
  expect(hours.text).toBe("Küche\nMontag 9–18 Uhr\nDienstag 9–18 Uhr\nMittwoch geschlossen")
  expect(textOf(menu).length).toBeGreaterThan(20_000)
  expect(textOf(menu).length).toBeLessThan(24_000)
  for (const { text } of menu)
    expect(text).toMatch(/^Abends(?:\nGericht Nummer (\d+) vom Grill \1,50 €)+$/)
})

test("a price list in one long line is split only between its entries", () => {
  const lines = linesOf(DISHES.flat().join(" "))
  expect(lines.join(" ")).toBe(DISHES.flat().join(" "))
  for (const line of lines) expect(line).toMatch(/^Gericht.{1,1000}€$/)
})

test("a page that was cut loses its last line, which may hold half a price", () => {
  const { lines } = pageText(pageOf("<p>A cut costs £30.</p><p>Colour costs £12", true))
  expect(lines).toMatchObject([{ text: "A cut costs £30." }])
})

test("only the menus and footers that pages share are said once", () => {
  const branch = (name: string) =>
    `<nav>Start und mehr</nav><h1>${name}</h1><p>Montag 9–18 Uhr</p><footer>Seit 1990 für euch da</footer>`
  expect(textOf(passages(branch("Nord"), branch("Süd"))).split("\n")).toEqual([
    ...["Nord", "Montag 9–18 Uhr", "Süd", "Montag 9–18 Uhr"],
    ...["Start und mehr", "Seit 1990 für euch da"],
  ])
})

test.each([
  ['<img src="http://salon.example/a.jpg" alt="A bob">', "a.jpg", "A bob"],
  ['<img src="blank.gif" data-src="a.jpg" alt="A bob">', "a.jpg", "A bob"],
  ['<img src="data:image/gif;base64,R0" data-lazy-src="a.jpg" alt="A bob">', "a.jpg", "A bob"],
  [
    '<img src="s.jpg" srcset="s.jpg 147w,w_9,h_6/l.jpg 1200w, m.jpg 600w" alt="A bob">',
    "w_9,h_6/l.jpg",
    "A bob",
  ],
  [
    '<picture><source srcset="a.webp"><img src="s.jpg" width="147" alt="A bob"></picture>',
    "a.webp",
    "A bob",
  ],
  [
    '<img src="media/a~mv2.jpg/v1/fill/w_147,h_98,blur_2/a.jpg" alt="A bob">',
    "media/a~mv2.jpg",
    "A bob",
  ],
  [
    '<base href="/shop/"><h1>Cuts</h1><figure><img src="a.jpg"><figcaption>A bob</figcaption></figure>',
    "shop/a.jpg",
    "A bob",
  ],
  ['<h2>Colour</h2><div><img src="a.jpg" alt="IMG_2041.JPG"><h3>Cuts</h3></div>', "a.jpg", "Cuts"],
  [
    '<h2>Cuts</h2><img src="new-bob-300x200.jpg" alt="new-bob"><h2>Colour</h2>',
    "new-bob-300x200.jpg",
    "Cuts",
  ],
  ["<div style=\"background: url('a.jpg')\"><h1>Our salon</h1></div>", "a.jpg", "Our salon"],
  [
    '<title>Mia</title><meta property="og:image" content="/a.jpg"><img src="logo.png"><img src="blank.gif">',
    "a.jpg",
    "Mia",
  ],
])("%s shows %s", (markup, path, alt) => {
  const page = pageOf(markup)
  expect([...shownPictures(page), ...sharedPicture(page)]).toEqual([{ url: SITE + path, alt }])
})
