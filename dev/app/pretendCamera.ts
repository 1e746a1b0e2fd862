import { toSmallJpeg } from "@/services/system/pickPhotos"
import { showSystemDialog } from "./SystemDialog"

/** A loaf on a table, as large as a phone's photo. The time on it makes each one different. */
function drawPhoto(): string {
  const cuts = [130, 180, 230].map((x) => `<path d="M${x} 165q12-40 40-52"/>`).join("")
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000" viewBox="0 0 400 300">
    <path d="M0 0h400v300H0z" fill="#ead9bb"/>
    <path d="M0 220h400v80H0z" fill="#6b472c"/>
    <rect x="50" y="205" width="300" height="45" rx="14" fill="#d2a066"/>
    <path d="M80 190c0-130 240-130 240 0c0 50-240 50-240 0z" fill="#a4622a"/>
    <g fill="none" stroke="#f3dca8" stroke-width="9" stroke-linecap="round">${cuts}</g>
    <text x="12" y="288" font-family="monospace" font-size="12" fill="#ead9bb">${new Date().toLocaleTimeString("de")}</text>
  </svg>`
  return `data:image/svg+xml,${encodeURIComponent(svg)}`
}

export async function pretendCamera(): Promise<string[] | "denied"> {
  const picture = drawPhoto()
  const answer = await showSystemDialog({
    title: "Camera",
    text: "A phone opens its camera here.",
    picture,
    answers: ["Use photo", "Deny access", "Cancel"],
  })
  if (answer === "Deny access") return "denied"
  return answer === "Cancel" ? [] : [await toSmallJpeg(picture)]
}
