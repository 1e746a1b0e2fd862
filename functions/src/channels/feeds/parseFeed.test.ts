import { parseFeed } from "./parseFeed"

const FEED = "https://forum.example/latest.rss"
const rss = (items: string) =>
  `<?xml version="1.0"?><rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>Forum</title>${items}</channel></rss>`

test.each([
  rss(`<item><title>Rad &amp; Tat</title><link>/t/1</link><dc:creator>Jörg</dc:creator>
    <description><![CDATA[<p>Wer hilft, wenn 1 &lt; 2?</p>]]></description>
    <pubDate>Fri, 08 Jan 2027 10:00:00 CET</pubDate></item>`),
  `<feed xmlns="http://www.w3.org/2005/Atom"><entry><title type="html">Rad &amp;amp; Tat</title>
    <link rel="replies" href="/r/1"/><link href="/t/1"/><author><name>Jörg</name></author>
    <summary>Wer hilft, wenn 1 &lt; 2?</summary><updated>2027-01-09T09:00:00Z</updated>
    <published>2027-01-08T10:00:00+01:00</published></entry></feed>`,
  JSON.stringify({
    version: "https://jsonfeed.org/version/1.1",
    title: "Forum",
    items: [
      {
        id: "1",
        url: "/t/1",
        title: "Rad & Tat",
        content_text: "Wer hilft, wenn 1 < 2?",
        authors: [{ name: "Jörg" }],
        date_published: "2027-01-08T09:00:00Z",
      },
    ],
  }),
])("every kind of feed gives the same entry (%#)", (source) => {
  expect(parseFeed(source, FEED)).toMatchObject([
    {
      url: "https://forum.example/t/1",
      title: "Rad & Tat",
      text: "Wer hilft, wenn 1 < 2?",
      author: "Jörg",
      publishedAt: "2027-01-08T09:00:00.000Z",
    },
  ])
})

test("an entry that is too deep or has no page is left out", () => {
  const source =
    rss(`<item><link>/1</link><description>${"&lt;b>".repeat(1000)}</description></item>
    <item><link>javascript:alert(1)</link></item><item><link>/3</link><pubDate>soon</pubDate></item>`)
  expect(parseFeed(source, FEED)).toMatchObject([
    { url: "https://forum.example/3", publishedAt: undefined },
  ])
})

test("a feed without entries is a feed, and a page is none", () => {
  expect(parseFeed(rss(""), FEED)).toEqual([])
  expect(parseFeed("<html><title>Forum</title></html>", FEED)).toBeUndefined()
})
