// A name stands for its subdomains too, and `.*` for any public suffix.
// An Android app stands here under its package name, backwards.

const names = (list: string): Set<string> => new Set(list.trim().split(/\s+/))

/** Search on their front page only: `docs.google.com` and `news.yahoo.com` are referrals. */
export const SEARCH_PORTALS = names(`
  google.* yahoo.* yandex.* ya.ru baidu.com seznam.cz naver.com
`)

export const SEARCH_ENGINES = names(`
  bing.com duckduckgo.com duck.com ecosia.org startpage.com qwant.com metager.* swisscows.*
  fireball.de good-search.org oceanhero.today mojeek.com kagi.com you.com perplexity.ai ask.com
  dogpile.com presearch.com yep.com lilo.org sogou.com
  search.brave.com search.yahoo.* search.aol.* suche.aol.* search.seznam.cz search.naver.com
  suche.web.de suche.gmx.* search.gmx.* suche.t-online.de suche.freenet.de suche.1und1.de
  search.google.* images.google.* maps.google.* lens.google.* cse.google.*
  googlequicksearchbox.android.google.com maps.apps.android.google.com android.ecosia.com bing.microsoft.com
  search.ch etools.ch suche.mail.de suche.ionos.de
`)

export const NETWORKS = names(`
  facebook.com fb.com fb.me fb.watch messenger.com instagram.com threads.net threads.com
  whatsapp.com wa.me x.com twitter.com t.co bsky.app linkedin.com lnkd.in xing.com xing.de
  youtube.com youtu.be youtube.android.google.com tiktok.com snapchat.com pinterest.* pin.it
  reddit.com redd.it tumblr.com quora.com gutefrage.net news.ycombinator.com nebenan.de nextdoor.*
  jodel.com meetup.com t.me telegram.org telegram.me discord.com discordapp.com slack.com
  twitch.tv vimeo.com flickr.com vk.com discord.gg ig.me m.me signal.me threema.id threema.ch
  linktr.ee lnk.bio bio.link bio.site linkin.bio beacons.ai campsite.bio taplink.cc wonderl.ink
  zhiliaoapp.com ugc.android.ss.com blueskyweb.xyz jodelapp.com tellm.com
  social.tchncs.de wien.rocks fedi.at tooting.ch
  mastodon.* mstdn.* joinmastodon.org tusky.keylesspalace.com elk.zone mas.to troet.cafe
  hachyderm.io fosstodon.org infosec.exchange pixelfed.* lemmy.* feddit.*
`)

export const WEB_MAIL = names(`
  gmail.com gm.android.google.com outlook.com outlook.live.com outlook.office.com
  outlook.office365.com outlook.cloud.microsoft outlook.office.microsoft.com hotmail.com icloud.com
  gmx.* web.de deref-gmx.* deref-web.de deref-web-02.de deref-1und1.de deref-mail.com mail.com
  mail.de posteo.de mailbox.org protonmail.* tuta.com tutanota.com fastmail.com app.hey.com
  list-manage.com exchange.ionos.* exchange2019.ionos.*
  communicator.strato.* rich-v01.bluewin.ch
`)

export const ADVERTISING = names(`
  doubleclick.net googleadservices.com googlesyndication.com syndicatedsearch.goog ads.google.com
  adsensecustomsearchads.com amazon-adsystem.com criteo.* taboola.com outbrain.com adform.net
  adnxs.com adroll.com awin1.com
`)

/** What owners and link tools put in `utm_source`, where adding `.com` doesn't give the host. */
export const NETWORK_NAMES = names(`
  ig insta igstory fb meta bluesky bsky mastodon fediverse pixelfed telegram signal threema wa yt
  li tt linktree lnkbio linkinbio nebenan twitch
`)

export const SEARCH_NAMES = names(`ecosia ddg gmb gbp googlemybusiness`)
