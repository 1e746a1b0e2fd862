import { sourceOf } from "./sourceOf"

const PAGE = "https://www.lindner.example/bread"

/** Model-labelled. A bare host stands for its https front page. */
const REFERRERS = {
  search: `
    www.google.com www.google.de google.at www.google.ch www.google.co.uk www.google.com.au
    WWW.GOOGLE.DE www.google.de. maps.google.com https://www.google.com/url?q=x www.bing.com
    cn.bing.com duckduckgo.com html.duckduckgo.com www.ecosia.org www.startpage.com www.qwant.com
    metager.de metager.org swisscows.com search.brave.com de.search.yahoo.com r.search.yahoo.com
    search.yahoo.co.jp suche.web.de suche.gmx.net suche.gmx.at suche.t-online.de search.aol.co.uk
    yandex.ru m.baidu.com kagi.com www.mojeek.com www.perplexity.ai
    android-app://com.google.android.googlequicksearchbox/
    android-app://com.google.android.googlequicksearchbox/https/www.google.com
    android-app://com.ecosia.android/ android-app://com.duckduckgo.mobile.android/ tel.search.ch`,
  social: `
    x.com t.co mobile.twitter.com l.facebook.com lm.facebook.com m.facebook.com l.instagram.com
    l.threads.net www.linkedin.com lnkd.in www.xing.com www.youtube.com youtu.be www.tiktok.com
    www.pinterest.de de.pinterest.com www.pinterest.co.uk old.reddit.com out.reddit.com go.bsky.app
    mastodon.social mastodon.online chaos.social norden.social troet.cafe social.tchncs.de feddit.org
    nebenan.de nextdoor.co.uk web.whatsapp.com web.telegram.org news.ycombinator.com
    android-app://com.linkedin.android/ android-app://org.telegram.messenger/
    android-app://com.reddit.frontpage/ android-app://com.pinterest/ android-app://m.facebook.com/
    android-app://org.joinmastodon.android/ android-app://com.google.android.youtube/
    android-app://com.Slack/ android-app://com.zhiliaoapp.musically/ android-app://xyz.blueskyweb.app/
    android-app://com.ss.android.ugc.trill/ android-app://ch.threema.app/ lnk.bio discord.gg
    android-app://com.tellm.android.app/ wonderl.ink wien.rocks`,
  other: `
    mail.google.com outlook.live.com outlook.office.com mail.yahoo.com de.mail.yahoo.com
    mail.aol.com mail.proton.me www.icloud.com navigator.gmx.net 3c.gmx.net deref-gmx.net
    navigator.web.de deref-web.de email.t-online.de webmail.freenet.de posteo.de office.mailbox.org
    webmail.strato.de mail.ionos.de app.fastmail.com app.tuta.com webmail.uni-leipzig.de
    owa.firma.example android-app://com.google.android.gm/ android-app://de.gmx.mobile.android.mail/
    android-app://com.microsoft.office.outlook/ googleads.g.doubleclick.net www.googleadservices.com
    tpc.googlesyndication.com syndicatedsearch.goog paid.outbrain.com trc.taboola.com
    mailbusiness.ionos.de webmailer.hosteurope.de communicator.strato.de webmail.a1.net
    email.bluewin.ch android-app://de.web.mobile.android.mail/ android-app://de.telekom.mail/
    about:blank http://`,
  referral: `
    dropbox.com www.netflix.com wix.com www.fedex.com reddit.co notgoogle.com mybing.com plumbing.com
    google.com.evil.example facebook.com.evil.example google.example.org google.example
    https://blog.example/google.com https://blog.example/?from=facebook.com
    https://google.com@blog.example/ docs.google.com sites.google.com news.yahoo.com brave.com
    www.t-online.de www.lvz.de www.dailymail.co.uk www.royalmail.com www.meinweb.de
    search.leipzig.de www.ycombinator.com de.wikipedia.org chatgpt.com shop.lindner.example
    www.ionos.de www.bluewin.ch http://192.0.2.1:8080/ android-app://com.example.reader/`,
  direct: `www.lindner.example http://lindner.example/about`,
}

describe.each(Object.entries(REFERRERS))("%s", (source, referrers) => {
  test.each(referrers.trim().split(/\s+/))("%s", (referrer) => {
    const address = referrer.includes(":") ? referrer : `https://${referrer}/`
    expect(sourceOf(new URL(PAGE), address)).toBe(source)
  })
})

test.each([
  ["", "", "direct"],
  ["?gclid=abc", "https://www.google.com/", "other"],
  ["?msclkid=abc", "https://www.bing.com/", "other"],
  ["?utm_medium=CPC", "https://www.google.com/", "other"],
  ["?utm_medium=paid_social&fbclid=abc", "https://l.facebook.com/", "other"],
  ["?utm_medium=email", "", "other"],
  ["?utm_source=flyer", "", "other"],
  ["?utm_source=Instagram", "", "social"],
  ["?utm_source=ig&utm_medium=social", "", "social"],
  ["?utm_source=ig", "", "social"],
  ["?utm_source=Bluesky", "", "social"],
  ["?utm_source=ig_web_copy_link", "", "social"],
  ["?utm_source=ecosia", "", "search"],
  ["?fbclid=abc", "", "social"],
  ["?fbclid=abc", "https://www.lvz.de/", "referral"],
  ["?utm_source=chatgpt.com", "", "referral"],
])("the page %s with the referrer %j is %s", (query, referrer, source) => {
  expect(sourceOf(new URL(PAGE + query), referrer)).toBe(source)
})
