/** A JavaScript string that can't end the script element around it. */
function literal(text: string): string {
  return JSON.stringify(text).replace(/</g, "\\u003c")
}

/**
 * The line that an owner pastes into their website. It cuts long addresses to stay within the
 * function's 4 KB, and a page that the browser loads ahead reports only once it is shown.
 */
export function visitorSnippet(visitUrl: string, siteKey: string): string {
  const visit = `{site:${literal(siteKey)},url:d.URL.slice(0,2e3),referrer:d.referrer.slice(0,1e3)}`
  const request = `{method:"POST",mode:"no-cors",credentials:"omit",keepalive:!0,body:JSON.stringify(${visit})}`
  const send = `()=>fetch(${literal(visitUrl)},${request}).catch(()=>{})`
  return `<script>{let d=document,s=${send};d.prerendering?d.addEventListener("prerenderingchange",s):s()}</script>`
}
